import type { PushPayload } from '../../../domain/push/push';

export interface PushSender {
  send(deviceToken: string, payload: PushPayload): Promise<void>;
}
