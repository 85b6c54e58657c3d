import { buildPlace } from '../../tests/support/placeBuilders';
import type { ChartPlaceKind } from '../charts/chartFeatures';
import { calculateDestination } from '../geo/geodesy';
import { createGazetteer } from './gazetteer';
import { createReverseLookup } from './reverseLookup';

/** Looks up `position` among places to its east that are named after their kind. */
function lookUpAmong(
  distancesM: Partial<Record<ChartPlaceKind, number>>,
  position = { lat: 37.5, lon: -122.5 },
) {
  const places = Object.entries(distancesM).map(([kind, distanceM]) =>
    buildPlace(kind, {
      kind: kind as ChartPlaceKind,
      ...calculateDestination(position, distanceM, 90),
    }),
  );
  return createReverseLookup(createGazetteer(places))(position);
}

it('prefers a marina to a nearer bay or town', () => {
  expect(lookUpAmong({ marina: 250, bay: 50, town: 100 })).toBe('marina');
});

it('prefers a cove to a nearer island', () => {
  expect(lookUpAmong({ cove: 400, island: 300 })).toBe('cove');
});

it('uses the town when the marina is too far', () => {
  expect(lookUpAmong({ marina: 900, town: 4000 })).toBe('town');
});

it('returns coordinates when no place is near', () => {
  expect(lookUpAmong({ town: 6000 })).toBe("37° 30.00' N, 122° 30.00' W");
});

it('finds a place across the antimeridian', () => {
  expect(lookUpAmong({ town: 3000 }, { lat: -17, lon: 179.99 })).toBe('town');
});
