import { isRefusal } from '../../../domain/refusal';
import { ConnectionError, ServerError } from '../../api/errors';
import { requestAnswered, requestFailed } from '../slices/connectivitySlice';
import type { AppStore } from '../store';

/** Passes the result of `request` through, and records whether the server answered it. */
export async function trackReachability<Result>(
  store: AppStore,
  request: Promise<Result>,
): Promise<Result> {
  const responseCountAtStart = store.getState().connectivity.responseCount;
  try {
    const result = await request;
    store.dispatch(requestAnswered());
    return result;
  } catch (error) {
    if (isRefusal(error) || error instanceof ServerError) {
      store.dispatch(requestAnswered());
    } else if (error instanceof ConnectionError) {
      store.dispatch(requestFailed({ responseCountAtStart }));
    }
    throw error;
  }
}
