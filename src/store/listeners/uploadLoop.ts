import { SECOND_MS } from '../../../domain/time';
import { ConnectionError } from '../../api/errors';
import { logWarning } from '../../utils/log';
import type { Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { selectReconnectCount } from '../slices/connectivitySlice';
import type { AppStore } from '../store';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

interface UploadPath<Item> {
  /** Returns the next item to upload, or null. It runs after every action, so it must be cheap. */
  selectNextItem: (state: RootState) => Item | null;
  /** Must either change the state so that `item` is no longer selected, or reject to be retried. */
  uploadItem: (item: Item) => Promise<void>;
  /** A change of this value ends the retry delay, as a reconnect does. */
  selectRetryKey?: (state: RootState) => string;
  retryIntervalMs?: number;
}

/**
 * Uploads one item at a time until none is left. A failed attempt is repeated `retryIntervalMs`
 * after it started, or as soon as the connection returns.
 */
export function startUploadLoop<Item>(
  store: AppStore,
  {
    selectNextItem,
    uploadItem,
    selectRetryKey,
    retryIntervalMs = RETRY_INTERVAL_MS,
  }: UploadPath<Item>,
): Unsubscribe {
  let isStopped = false;
  let isUploading = false;
  let retryDelay: { timeoutId: ReturnType<typeof setTimeout>; retryKey: string } | null = null;

  function clearRetryDelay(): void {
    if (retryDelay !== null) {
      clearTimeout(retryDelay.timeoutId);
      retryDelay = null;
    }
  }

  function startRetryDelay(retryKey: string): void {
    clearRetryDelay();
    const timeoutId = setTimeout(() => {
      retryDelay = null;
      void uploadNextItem();
    }, retryIntervalMs);
    retryDelay = { timeoutId, retryKey };
  }

  async function uploadNextItem(): Promise<void> {
    const state = store.getState();
    const retryKey = `${selectReconnectCount(state)}:${selectRetryKey?.(state)}`;
    if (isStopped || isUploading || retryDelay?.retryKey === retryKey) {
      return;
    }
    const item = selectNextItem(state);
    if (item === null) {
      return;
    }
    isUploading = true;
    startRetryDelay(retryKey);
    try {
      await uploadItem(item);
      clearRetryDelay();
    } catch (error) {
      if (!(error instanceof ConnectionError)) {
        logWarning('Upload failed and will be retried', error);
      }
    }
    isUploading = false;
    void uploadNextItem();
  }

  const unsubscribeFromStore = store.subscribe(uploadNextItem);
  void uploadNextItem();
  return () => {
    isStopped = true;
    clearRetryDelay();
    unsubscribeFromStore();
  };
}
