import { buildSquare } from '../../../tests/support/alertBuilders';
import { createAlertGeometry, outlineSchema } from './geometry';

it('parses every polygon of a GeometryCollection', () => {
  const square = buildSquare();
  const multiPolygon = {
    type: 'MultiPolygon',
    coordinates: [square.coordinates, square.coordinates],
  };

  const outline = outlineSchema.parse({
    type: 'GeometryCollection',
    geometries: [square, multiPolygon],
  });

  expect(outline).toHaveLength(3);
});

it('gives a zone that is split at the antimeridian a small radius', () => {
  const coordinates = [179.75, -179.75].map(lon => buildSquare({ lat: 52, lon }, 0.25).coordinates);

  const { radiusKm } = createAlertGeometry(
    outlineSchema.parse({ type: 'MultiPolygon', coordinates }),
  );

  expect(radiusKm).toBeLessThan(100);
});
