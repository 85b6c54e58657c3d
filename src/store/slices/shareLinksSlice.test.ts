import { HOUR_MS } from '../../../domain/time';
import { buildFix, NOW } from '../../../tests/support/builders';
import { buildShareLink } from '../../../tests/support/shareLinkBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { stopAllSharing } from '../thunks/crewThunks';
import { revokeShareLink } from '../thunks/shareLinksThunks';
import {
  commandConfirmed,
  selectIsVisibilityRestrictionPending,
  selectPendingCommands,
} from './commandsSlice';
import {
  linkCreated,
  linksReceived,
  selectActiveLinkCount,
  selectIsLinkAwaitingPosition,
  selectLinks,
} from './shareLinksSlice';

async function createRuntimeWithLink() {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(linksReceived([buildShareLink()]));
  return runtime;
}

it('lists a link once when the listener delivers it before the response', async () => {
  const { store } = await createRuntimeWithLink();

  store.dispatch(linkCreated(buildShareLink()));

  expect(selectLinks(store.getState())).toHaveLength(1);
});

it.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 0],
])('%i ms after a 1-hour link was created, counts %i active', async (elapsedMs, expected) => {
  const { store } = await createRuntimeWithLink();

  expect(selectActiveLinkCount(store.getState(), NOW + elapsedMs)).toBe(expected);
});

describe.each([
  ['revokeShareLink', revokeShareLink('link')],
  ['stopAllSharing', stopAllSharing()],
])('%s', (_name, thunk) => {
  it('suspends position uploads while it is pending', async () => {
    const { store } = await createRuntimeWithLink();

    store.dispatch(thunk);

    expect(selectIsVisibilityRestrictionPending(store.getState())).toBe(true);
  });

  it('is still pending after a restart', async () => {
    const { store, services, flushStorage } = await createRuntimeWithLink();
    store.dispatch(thunk);
    await flushStorage();

    const restarted = await createTestRuntime({ services: { storage: services.storage } });

    expect(selectLinks(restarted.store.getState())).toMatchObject([{ isRevocationPending: true }]);
  });

  it('removes the link when the server confirms it', async () => {
    const { store } = await createRuntimeWithLink();
    store.dispatch(thunk);

    store.dispatch(commandConfirmed(selectPendingCommands(store.getState())[0]));

    expect(selectLinks(store.getState())).toEqual([]);
  });
});

it.each([
  { uploadOffsetMs: -1, fixOffsetMs: 0, expected: true },
  { uploadOffsetMs: -1, fixOffsetMs: -1, expected: false },
  { uploadOffsetMs: 0, fixOffsetMs: 1, expected: false },
])(
  'selectIsLinkAwaitingPosition is $expected for an upload at $uploadOffsetMs ms and a fix at $fixOffsetMs ms',
  async ({ uploadOffsetMs, fixOffsetMs, expected }) => {
    const { store } = await createRuntimeWithLink();
    const location = {
      lastUpload: { recordedAt: NOW + uploadOffsetMs },
      latestFix: buildFix({ recordedAt: NOW + fixOffsetMs }),
    };

    expect(selectIsLinkAwaitingPosition({ ...store.getState(), location })).toBe(expected);
  },
);
