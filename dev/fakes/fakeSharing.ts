import type { SharingService } from '../../src/services/sharing';
import { createObservableValue, type ObservableValue } from './observableValue';

export interface SharedContent {
  destination: 'shareSheet' | 'clipboard';
  text: string;
  fileName?: string;
}

export interface FakeSharing extends SharingService {
  lastShared: ObservableValue<SharedContent | null>;
}

export function createFakeSharing(): FakeSharing {
  const lastShared = createObservableValue<SharedContent | null>(null);
  return {
    lastShared,
    shareText: async text => lastShared.setValue({ destination: 'shareSheet', text }),
    shareFile: async ({ text, fileName }) =>
      lastShared.setValue({ destination: 'shareSheet', text, fileName }),
    copyText: text => lastShared.setValue({ destination: 'clipboard', text }),
  };
}
