import { isRefusal } from '../../../../domain/refusal';
import { logWarning } from '../../../utils/log';
import { selectUserId } from '../../slices/sessionSlice';
import type { ListenerContext } from '../context';
import { trackReachability } from '../trackReachability';

/**
 * Resolves to true when the server applied `request`, and to false when it refused it, which is
 * logged with `description`. Rejects when the write must be retried.
 */
export async function submitWrite(
  { store, userId }: ListenerContext,
  description: string,
  request: Promise<void>,
): Promise<boolean> {
  try {
    await trackReachability(store, request);
    return true;
  } catch (error) {
    // The rules also refuse a request whose session has just expired. The next sign-in sends it.
    if (!isRefusal(error) || selectUserId(store.getState()) !== userId) {
      throw error;
    }
    logWarning(`Dropped a refused write: ${description}`, error);
    return false;
  }
}
