import { range } from 'es-toolkit';

import {
  BAY,
  BAY_VIEWPORT,
  buildHazard,
  buildSquare,
  buildWeatherAlert,
} from '../../tests/support/alertBuilders';
import { NOW } from '../../tests/support/builders';
import { createViewport } from '../../tests/support/chartViewports';
import { DAY_MS } from '../time';
import { createHazardAlert } from './hazardReport';
import {
  isViewportQueried,
  listAlertAreas,
  listVisibleHazards,
  MAX_HAZARD_MARKER_COUNT,
} from './mapOverlay';

describe('listAlertAreas', () => {
  it('includes an outline that encloses the whole viewport', () => {
    const alert = buildWeatherAlert({ geometry: buildSquare(BAY, 2) });

    expect(listAlertAreas([alert], BAY_VIEWPORT, NOW)).toHaveLength(1);
  });

  it('excludes an outline outside the viewport', () => {
    const alert = buildWeatherAlert({ geometry: buildSquare({ ...BAY, lon: -123 }) });

    expect(listAlertAreas([alert], BAY_VIEWPORT, NOW)).toEqual([]);
  });

  it('lists a zone with two alerts once, as the more severe', () => {
    const alerts = [buildWeatherAlert(), buildWeatherAlert({ id: 'gale', severity: 'severe' })];

    expect(listAlertAreas(alerts, BAY_VIEWPORT, NOW)).toMatchObject([{ alert: { id: 'gale' } }]);
  });
});

describe('isViewportQueried', () => {
  it.each([
    [13, true],
    [7, true],
    [5, false],
  ])('at zoom %d returns %s', (zoom, expected) => {
    expect(isViewportQueried({ ...createViewport(BAY, zoom).bounds, zoom })).toBe(expected);
  });
});

describe('listVisibleHazards', () => {
  it('excludes a hazard after 24 hours', () => {
    const hazard = createHazardAlert('hazard-1', buildHazard());

    expect(listVisibleHazards([hazard], BAY_VIEWPORT, NOW + DAY_MS)).toEqual([]);
  });

  it('limits the number of markers', () => {
    const hazards = range(100).map(index => createHazardAlert(`hazard-${index}`, buildHazard()));

    expect(listVisibleHazards(hazards, BAY_VIEWPORT, NOW)).toHaveLength(MAX_HAZARD_MARKER_COUNT);
  });

  it('includes a hazard across the antimeridian', () => {
    const hazard = createHazardAlert(
      'hazard-1',
      buildHazard({ coordinates: { lat: -17, lon: -179.99 } }),
    );
    const viewport = { west: 179.9, east: 180.05, south: -17.1, north: -16.9, zoom: 12 };

    expect(listVisibleHazards([hazard], viewport, NOW)).toEqual([hazard]);
  });
});
