import { RefusalError } from '../../../domain/refusal';

/**
 * Refuses a request that was made before `storedRequestedAt`. A request that timed out on the phone
 * can still arrive, after the one that replaced it.
 */
export function assertNotSuperseded(requestedAt: number, storedRequestedAt = 0): void {
  if (requestedAt < storedRequestedAt) {
    throw new RefusalError('superseded', 'Check this phone’s date and time, then try again.');
  }
}
