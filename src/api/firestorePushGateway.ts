import type { PushDevice } from '../../domain/push/push';
import type { PushGateway } from '../services/pushGateway';
import type { KeyValueStorage } from '../services/storage';
import type { FirebaseServices } from './firebase';

export function createFirestorePushGateway(
  _firebase: FirebaseServices,
  _storage: KeyValueStorage,
  platform: PushDevice['platform'],
): PushGateway {
  return { register: async () => ({ platform, deviceToken: '' }), onMessage: () => () => {} };
}
