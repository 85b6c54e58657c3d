import { buildTrack, buildTrackPoint, buildTrip } from '../../tests/support/tripBuilders';
import { formatGpx } from './gpx';

it('writes a point with its UTC time and its speed in metres per second', () => {
  const gpx = formatGpx(buildTrip(), [buildTrackPoint(0, { speedMph: 22.37 })]);

  expect(gpx).toMatch(
    /<trkpt lat="41.000000" lon="-71.000000"><time>2026-06-10T18:00:00.000Z<\/time>.*speed>10.00</,
  );
});

it('writes one segment on each side of a gap', () => {
  const points = [...buildTrack(2), buildTrackPoint(2, { isSegmentStart: true })];

  expect(formatGpx(buildTrip(), points).match(/<trkseg>/g)).toHaveLength(2);
});

it('escapes markup in the title', () => {
  const gpx = formatGpx(buildTrip({ title: 'Pier <39> & back' }), []);

  expect(gpx).toContain('<name>Pier &lt;39&gt; &amp; back</name>');
});
