import type { Unsubscribe } from '../utils/subscription';

export interface DeviceService {
  /** ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode(): string;
  /** Opens an `https:` or `tel:` URL. Rejects when the device has no handler for it. */
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** Calls `handler` with the current value, then on each change. */
  onNetworkChange(handler: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `handler` with the current value, then on each change. */
  onForegroundChange(handler: (isForeground: boolean) => void): Unsubscribe;
}
