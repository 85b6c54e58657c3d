import { range } from 'es-toolkit';
import fc from 'fast-check';

import { getTrackCursor } from '../../domain/shareLinks/viewerUpdate';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { readViewerUpdate } from '../../functions/src/shareLinks/readViewerUpdate';
import { buildFix, buildPosition, LAPSED_PLAN, NOW, PLUS_PLAN } from '../support/builders';
import { setUpServerContext, storeUser } from '../support/serverContext';
import {
  buildShareLink,
  buildViewerUpdate,
  LINK_TOKEN,
  storeTripPoints,
} from '../support/shareLinkBuilders';
import { buildTrack, buildTrackPoint, buildTrip } from '../support/tripBuilders';

const context = setUpServerContext();
const { firestore } = context;
const ENDED_UPDATE = { state: 'ended' };

function storeLink(overrides = {}) {
  return firestore.doc('shareLinks/link').set(buildShareLink(overrides));
}

/** Stores a link that was created when the point `seq` was recorded. */
function storeLinkAtPoint(seq) {
  return storeLink({ createdAt: buildTrackPoint(seq).recordedAt });
}

function readUpdate(request = {}) {
  return readViewerUpdate(context, { token: LINK_TOKEN, cursor: {}, now: NOW, ...request });
}

function listSeqs({ tracks }) {
  return tracks.flatMap(({ points }) => points.map(({ seq }) => seq));
}

beforeEach(() => Promise.all([storeUser(context, PLUS_PLAN), storeLink()]));

describe('link state', () => {
  it('is active in the last millisecond before expiry', async () => {
    expect(await readUpdate({ now: NOW + HOUR_MS - 1 })).toMatchObject({ state: 'active' });
  });

  it('stays active after the plan lapses', async () => {
    await storeUser(context, LAPSED_PLAN);

    expect(await readUpdate()).toMatchObject({ state: 'active' });
  });

  it('is ended at expiry', async () => {
    expect(await readUpdate({ now: NOW + HOUR_MS })).toEqual(ENDED_UPDATE);
  });

  it('is ended after revocation', async () => {
    await storeLink({ revokedAt: NOW });

    expect(await readUpdate()).toEqual(ENDED_UPDATE);
  });

  it.each(['b'.repeat(32), 'aaaa', ''])('is ended for the unknown token "%s"', async token => {
    expect(await readUpdate({ token })).toEqual(ENDED_UPDATE);
  });

  it('is ended once the profile is deleted', async () => {
    await firestore.doc('users/owner').delete();

    expect(await readUpdate()).toEqual(ENDED_UPDATE);
  });
});

describe('position', () => {
  it('has the fix and the names, and no user id', async () => {
    await firestore.doc('positions/owner').set(buildPosition());

    expect(await readUpdate()).toEqual(buildViewerUpdate({ position: buildFix() }));
  });

  it('is null when the fix is from before the link', async () => {
    await firestore.doc('positions/owner').set(buildPosition({ recordedAt: NOW - 1 }));

    expect(await readUpdate()).toMatchObject({ position: null });
  });
});

describe('tracks', () => {
  it('start at the later of the link and the cursor, for any of either', async () => {
    const pointCount = 1300;
    await storeTripPoints(firestore, buildTrip(), buildTrack(pointCount));

    await fc.assert(
      fc.asyncProperty(fc.nat(pointCount), fc.nat(pointCount), async (linkSeq, cursorSeq) => {
        await storeLinkAtPoint(linkSeq);

        const update = await readUpdate({ cursor: { trip: cursorSeq } });

        expect(listSeqs(update)).toEqual(range(Math.max(linkSeq, cursorSeq), pointCount));
      }),
      {
        seed: 1,
        numRuns: 8,
        examples: [
          [1, 0],
          [480, 0],
        ],
      },
    );
  });

  it('include points that are uploaded after a newer live position', async () => {
    const points = buildTrack(6);
    await storeTripPoints(firestore, buildTrip(), points.slice(0, 3));
    await firestore.doc('positions/owner').set(buildPosition({ recordedAt: points[5].recordedAt }));
    const { tracks } = await readUpdate();

    await storeTripPoints(firestore, buildTrip(), points.slice(3));

    expect(listSeqs(await readUpdate({ cursor: getTrackCursor(tracks) }))).toEqual([3, 4, 5]);
  });

  it('include a trip that ended after the link was created', async () => {
    const trip = buildTrip({ state: 'ended', endedAt: NOW + HOUR_MS, pointCount: 2 });
    await storeTripPoints(firestore, trip, buildTrack(2));

    expect(listSeqs(await readUpdate())).toEqual([0, 1]);
  });

  it('omit a trip that ended before the link was created', async () => {
    const trip = buildTrip({ state: 'ended', startedAt: NOW - DAY_MS, endedAt: NOW - 1 });
    await storeTripPoints(firestore, trip, []);

    expect(await readUpdate()).toMatchObject({ tracks: [] });
  });

  it('omit a trip of another user that the cursor names', async () => {
    await storeTripPoints(firestore, buildTrip({ userId: 'stranger' }), buildTrack(2));

    expect(await readUpdate({ cursor: { trip: 0 } })).toMatchObject({ tracks: [] });
  });
});
