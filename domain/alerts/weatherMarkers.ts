import { sortBy } from 'es-toolkit';

import { doBoxesOverlap, type Box } from '../charts/box';
import { CollisionGrid } from '../charts/collisionGrid';
import type { Coordinates } from '../geo/coordinates';
import { wrapLongitude } from '../geo/geodesy';
import { projectToWorld, type Viewport } from '../geo/viewport';
import { isInViewport, type AlertArea } from './mapOverlay';
import { isObservationRecent, type WeatherObservation } from './observation';
import { decodePolygon, isInsidePolygon } from './outline';
import type { SafetyAlert } from './safetyAlert';

/** In screen points. */
interface MarkerSize {
  width: number;
  height: number;
}

export const STATION_MARKER_SIZE: MarkerSize = { width: 80, height: 48 };
export const ALERT_MARKER_SIZE: MarkerSize = { width: 48, height: 48 };

const MAX_STATION_MARKER_COUNT = 30;
const MAX_ALERT_MARKER_COUNT = 12;
/** Candidate marker positions as fractions of the viewport, clear of the map's controls. */
const CANDIDATE_FRACTIONS = [0.65, 0.35, 0.75, 0.5].flatMap(y =>
  [0.35, 0.65, 0.15].map(x => ({ x, y })),
);

interface OverlayContent {
  areas: AlertArea[];
  observations: WeatherObservation[];
  /** The hazard markers that are already on the map. */
  hazards: Coordinates[];
  /** The station whose card is open. No other marker displaces it. */
  selectedStationId?: string;
}

interface WeatherMarkers {
  stations: WeatherObservation[];
  alerts: { alert: SafetyAlert; coordinates: Coordinates }[];
}

/** Returns the points in both `area` and `viewport`. The alert's own centre is preferred. */
function listMarkerPositions({ alert, polygon }: AlertArea, viewport: Viewport): Coordinates[] {
  const { west, south, east, north } = viewport;
  const viewportPoints = CANDIDATE_FRACTIONS.map(({ x, y }) => ({
    lat: south + y * (north - south),
    lon: wrapLongitude(west + x * (east - west)),
  }));
  return [{ lat: alert.lat, lon: alert.lon }, ...viewportPoints].filter(
    point => isInViewport(point, viewport) && isInsidePolygon(decodePolygon(polygon), point),
  );
}

/** Lays out one marker per weather event, then stations with wind or waves, without overlaps. */
export function layOutWeatherMarkers(
  { areas, observations, hazards, selectedStationId }: OverlayContent,
  viewport: Viewport,
  now: number,
): WeatherMarkers {
  const grid = new CollisionGrid();
  const markers: WeatherMarkers = { stations: [], alerts: [] };
  const stations = observations.filter(
    station =>
      (station.windSpeedMps !== null || station.waveHeightM !== null) &&
      isObservationRecent(station, now) &&
      isInViewport(station, viewport),
  );

  function calculateBox(coordinates: Coordinates, { width, height }: MarkerSize): Box {
    const { x, y } = projectToWorld(coordinates, viewport.zoom);
    return {
      left: x - width / 2,
      top: y - height / 2,
      right: x + width / 2,
      bottom: y + height / 2,
    };
  }

  function reserveBox(coordinates: Coordinates, size: MarkerSize): boolean {
    return grid.reserveBox(calculateBox(coordinates, size));
  }

  const stationBoxes = stations.map(station => calculateBox(station, STATION_MARKER_SIZE));

  function countCoveredStations(alertPosition: Coordinates): number {
    const alertBox = calculateBox(alertPosition, ALERT_MARKER_SIZE);
    return stationBoxes.filter(box => doBoxesOverlap(box, alertBox)).length;
  }

  const selectedStation = stations.find(({ stationId }) => stationId === selectedStationId);
  if (selectedStation && reserveBox(selectedStation, STATION_MARKER_SIZE)) {
    markers.stations.push(selectedStation);
  }
  hazards.forEach(hazard => reserveBox(hazard, ALERT_MARKER_SIZE));
  for (const area of areas) {
    const hasMarker = markers.alerts.some(({ alert }) => alert.eventKey === area.alert.eventKey);
    if (!hasMarker && markers.alerts.length < MAX_ALERT_MARKER_COUNT) {
      // An alert's marker can move, and a station's cannot.
      const positions = sortBy(listMarkerPositions(area, viewport), [countCoveredStations]);
      const coordinates = positions.find(point => reserveBox(point, ALERT_MARKER_SIZE));
      if (coordinates) {
        markers.alerts.push({ alert: area.alert, coordinates });
      }
    }
  }

  // Where stations crowd, the strongest wind stays visible.
  for (const station of sortBy(stations, [({ windSpeedMps }) => -(windSpeedMps ?? 0)])) {
    const isBelowLimit = markers.stations.length < MAX_STATION_MARKER_COUNT;
    if (isBelowLimit && reserveBox(station, STATION_MARKER_SIZE)) {
      markers.stations.push(station);
    }
  }
  return markers;
}
