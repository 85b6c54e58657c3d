import { buildTrack } from '../../tests/support/tripBuilders';
import { mergeTracks } from './viewerUpdate';

const POINTS = buildTrack(3);
const KNOWN_TRACK = { tripId: 'trip', nextSeq: 2, points: POINTS.slice(0, 2) };

it('appends new points to the track of the same trip', () => {
  const tracks = mergeTracks([KNOWN_TRACK], [{ tripId: 'trip', nextSeq: 3, points: [POINTS[2]] }]);

  expect(tracks).toEqual([{ tripId: 'trip', nextSeq: 3, points: POINTS }]);
});

it('keeps a second trip as a separate track', () => {
  const secondTrack = { tripId: 'second', nextSeq: 1, points: buildTrack(1) };

  const tracks = mergeTracks([KNOWN_TRACK], [{ ...KNOWN_TRACK, points: [] }, secondTrack]);

  expect(tracks).toEqual([KNOWN_TRACK, secondTrack]);
});

it('drops the track of a deleted trip', () => {
  expect(mergeTracks([KNOWN_TRACK], [])).toEqual([]);
});
