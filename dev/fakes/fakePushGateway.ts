import type { PushPayload } from '../../domain/push/push';
import type { PushGateway } from '../../src/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  emitMessage(payload: PushPayload): void;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(payload: PushPayload) => void>();
  return {
    emitMessage: payload => handlers.forEach(handler => handler(payload)),
    register: async () => ({ platform: 'ios', deviceToken: 'owner.phone' }),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
