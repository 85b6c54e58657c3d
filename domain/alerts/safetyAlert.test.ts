import {
  BAY,
  buildHazard,
  buildSquare,
  buildWeatherAlert,
} from '../../tests/support/alertBuilders';
import { NOW } from '../../tests/support/builders';
import { calculateDestination } from '../geo/geodesy';
import { METERS_PER_MILE } from '../units';
import { createHazardAlert } from './hazardReport';
import { isInAlertArea, listCurrentAlerts } from './safetyAlert';

describe('isInAlertArea', () => {
  it.each([
    [-1000, true],
    [400, true],
    [600, false],
  ])('at %d m outside the outline, inside the radius, returns %s', (distanceM, expected) => {
    const point = calculateDestination({ ...BAY, lat: BAY.lat + 0.1 }, distanceM, 0);

    expect(isInAlertArea(buildWeatherAlert(), point)).toBe(expected);
  });

  it('excludes a hole of the outline', () => {
    const coordinates = [...buildSquare().coordinates, ...buildSquare(BAY, 0.05).coordinates];

    expect(
      isInAlertArea(buildWeatherAlert({ geometry: { type: 'Polygon', coordinates } }), BAY),
    ).toBe(false);
  });

  it.each([
    [4.9, true],
    [5.1, false],
  ])('at %d miles from a hazard returns %s', (distanceMiles, expected) => {
    const point = calculateDestination(BAY, distanceMiles * METERS_PER_MILE, 90);

    expect(isInAlertArea(createHazardAlert('hazard-1', buildHazard()), point)).toBe(expected);
  });
});

describe('listCurrentAlerts', () => {
  it('excludes an alert from validUntil on', () => {
    expect(listCurrentAlerts([buildWeatherAlert({ validUntil: NOW })], NOW)).toEqual([]);
  });

  it('sorts by severity, with weather before hazards', () => {
    const alerts = [
      buildWeatherAlert({ id: 'info', severity: 'info' }),
      createHazardAlert('hazard-1', buildHazard()),
      buildWeatherAlert({ id: 'warning' }),
      buildWeatherAlert({ id: 'severe', severity: 'severe' }),
    ];

    const ids = listCurrentAlerts(alerts, NOW).map(({ id }) => id);

    expect(ids).toEqual(['severe', 'warning', 'hazard-1', 'info']);
  });

  it('keeps only the newest alert of an event', () => {
    const update = buildWeatherAlert({ id: 'update', eventKey: 'weather-1', issuedAt: NOW + 1 });

    expect(listCurrentAlerts([buildWeatherAlert(), update], NOW)).toEqual([update]);
  });
});
