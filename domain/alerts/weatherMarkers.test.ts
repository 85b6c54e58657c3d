import {
  BAY,
  BAY_VIEWPORT,
  buildObservation,
  buildSquare,
  buildWeatherAlert,
} from '../../tests/support/alertBuilders';
import { NOW } from '../../tests/support/builders';
import { isInViewport, listAlertAreas } from './mapOverlay';
import { layOutWeatherMarkers } from './weatherMarkers';

it('puts an alert’s marker in the viewport when the alert’s centre is outside it', () => {
  const alert = buildWeatherAlert({ geometry: buildSquare({ ...BAY, lon: -123 }, 1) });
  const areas = listAlertAreas([alert], BAY_VIEWPORT, NOW);

  const [marker] = layOutWeatherMarkers(areas, [], BAY_VIEWPORT, NOW).alerts;

  expect(isInViewport(marker.coordinates, BAY_VIEWPORT)).toBe(true);
});

it('keeps the stronger wind of two overlapping stations', () => {
  const windyStation = buildObservation({
    stationId: 'WINDY',
    lat: BAY.lat + 0.001,
    windSpeedMps: 15,
  });

  const { stations } = layOutWeatherMarkers(
    [],
    [buildObservation(), windyStation],
    BAY_VIEWPORT,
    NOW,
  );

  expect(stations).toEqual([windyStation]);
});

it('omits a station without wind or waves', () => {
  const station = buildObservation({ windSpeedMps: null, waterTemperatureC: 12 });

  expect(layOutWeatherMarkers([], [station], BAY_VIEWPORT, NOW).stations).toEqual([]);
});
