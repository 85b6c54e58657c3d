import type { PushDevice, PushPayload } from '../../domain/push/push';
import type { Unsubscribe } from '../utils/subscription';

export interface PushGateway {
  register(): Promise<Pick<PushDevice, 'platform' | 'deviceToken'>>;
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
}
