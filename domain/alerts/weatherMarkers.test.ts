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

const NO_CONTENT = { areas: [], observations: [], hazards: [] };

it('moves an alert’s marker away from a hazard at the alert’s centre', () => {
  const alert = buildWeatherAlert({ geometry: buildSquare(BAY, 0.05) });
  const areas = listAlertAreas([alert], BAY_VIEWPORT, NOW);
  const hazard = { lat: alert.lat, lon: alert.lon };

  const { alerts } = layOutWeatherMarkers(
    { ...NO_CONTENT, areas, hazards: [hazard] },
    BAY_VIEWPORT,
    NOW,
  );

  expect(alerts[0].coordinates).not.toEqual(hazard);
});

it('keeps a station at the centre of an alert', () => {
  const alert = buildWeatherAlert({ geometry: buildSquare(BAY, 0.05) });
  const areas = listAlertAreas([alert], BAY_VIEWPORT, NOW);
  const station = buildObservation({ lat: alert.lat, lon: alert.lon });

  const markers = layOutWeatherMarkers(
    { ...NO_CONTENT, areas, observations: [station] },
    BAY_VIEWPORT,
    NOW,
  );

  expect(markers).toMatchObject({ stations: [station], alerts: [{ alert }] });
});

it('puts an alert’s marker in the viewport when the alert’s centre is outside it', () => {
  const alert = buildWeatherAlert({ geometry: buildSquare({ ...BAY, lon: -123 }, 1) });
  const areas = listAlertAreas([alert], BAY_VIEWPORT, NOW);

  const [marker] = layOutWeatherMarkers({ ...NO_CONTENT, areas }, BAY_VIEWPORT, NOW).alerts;

  expect(isInViewport(marker.coordinates, BAY_VIEWPORT)).toBe(true);
});

it('keeps the stronger wind of two overlapping stations', () => {
  const windyStation = buildObservation({
    stationId: 'WINDY',
    lat: BAY.lat + 0.001,
    windSpeedMps: 15,
  });

  const { stations } = layOutWeatherMarkers(
    { ...NO_CONTENT, observations: [buildObservation(), windyStation] },
    BAY_VIEWPORT,
    NOW,
  );

  expect(stations).toEqual([windyStation]);
});

it('keeps the selected station when a stronger wind overlaps it', () => {
  const station = buildObservation();
  const observations = [station, buildObservation({ stationId: 'WINDY', windSpeedMps: 15 })];

  const { stations } = layOutWeatherMarkers(
    { ...NO_CONTENT, observations, selectedStationId: station.stationId },
    BAY_VIEWPORT,
    NOW,
  );

  expect(stations).toEqual([station]);
});

it('omits a station without wind or waves', () => {
  const station = buildObservation({ windSpeedMps: null, waterTemperatureC: 12 });

  expect(
    layOutWeatherMarkers({ ...NO_CONTENT, observations: [station] }, BAY_VIEWPORT, NOW).stations,
  ).toEqual([]);
});
