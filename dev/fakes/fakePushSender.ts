import type { PushPayload } from '../../domain/push/push';
import type { PushSender } from '../../functions/src/push/pushSender';

export interface FakePushSender extends PushSender {
  sentMessages: { deviceToken: string; payload: PushPayload }[];
  /** `send` rejects for these tokens. */
  failingTokens: Set<string>;
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    sentMessages: [],
    failingTokens: new Set(),
    async send(deviceToken, payload) {
      if (sender.failingTokens.has(deviceToken)) {
        throw new Error(`Push gateway is unreachable for deviceToken ${deviceToken}`);
      }
      sender.sentMessages.push({ deviceToken, payload });
    },
  };
  return sender;
}
