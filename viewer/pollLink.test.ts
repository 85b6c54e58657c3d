import { RefusalError } from '../domain/refusal';
import { HOUR_MS } from '../domain/time';
import { NOW } from '../tests/support/builders';
import { buildViewerUpdate } from '../tests/support/shareLinkBuilders';
import { buildTrack } from '../tests/support/tripBuilders';
import { POLL_INTERVAL_MS, pollLink } from './pollLink';

const UPDATE = buildViewerUpdate({
  tracks: [{ tripId: 'trip', nextSeq: 2, points: buildTrack(2) }],
});
const NETWORK_ERROR = new Error('Failed to fetch');
const fetchUpdate = jest.fn();
const onState = jest.fn();

function runPolls(pollCount) {
  pollLink(fetchUpdate, onState);
  return jest.advanceTimersByTimeAsync((pollCount - 1) * POLL_INTERVAL_MS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fetchUpdate.mockReset().mockResolvedValue(UPDATE);
  onState.mockReset();
});
afterEach(() => jest.useRealTimers());

it('requests only the points after those received', async () => {
  await runPolls(2);

  expect(fetchUpdate.mock.calls).toEqual([[{}], [{ trip: 2 }]]);
});

it('measures the offset of a browser clock that is 2 hours ahead', async () => {
  jest.setSystemTime(NOW + 2 * HOUR_MS);

  await runPolls(1);

  expect(onState.mock.lastCall[0].clockOffsetMs).toBe(-2 * HOUR_MS);
});

it('keeps the trip while reconnecting', async () => {
  fetchUpdate.mockResolvedValueOnce(UPDATE).mockRejectedValueOnce(NETWORK_ERROR);

  await runPolls(2);

  expect(onState.mock.lastCall[0]).toMatchObject({ status: 'reconnecting', trip: UPDATE });
});

it('recovers when the first poll fails', async () => {
  fetchUpdate.mockRejectedValueOnce(NETWORK_ERROR);

  await runPolls(2);

  expect(onState.mock.calls.map(([{ status }]) => status)).toEqual(['unreachable', 'connected']);
});

it('reports the message of a refusal until a poll succeeds', async () => {
  fetchUpdate.mockRejectedValueOnce(new RefusalError('rate-limited', 'Too many.'));

  await runPolls(2);

  expect(onState.mock.calls.map(([state]) => state.refusalMessage)).toEqual(['Too many.', null]);
});

it('stops polling when the link has ended', async () => {
  fetchUpdate.mockResolvedValue({ state: 'ended' });

  await runPolls(3);

  expect(fetchUpdate).toHaveBeenCalledTimes(1);
});

it('reports nothing after it is unsubscribed', async () => {
  const unsubscribe = pollLink(fetchUpdate, onState);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(onState).not.toHaveBeenCalled();
});
