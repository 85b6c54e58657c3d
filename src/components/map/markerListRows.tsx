import { compact } from 'es-toolkit';

import { formatAlertSubtitle, formatPositionAndAge } from '../../../domain/alerts/alertText';
import type { WeatherObservation } from '../../../domain/alerts/observation';
import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import type { ChartMarker } from '../../../domain/charts/chartScene';
import { formatRelativePosition } from '../../../domain/format/measurements';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { MapSelection, SelectableFeature } from '../../store/slices/mapSlice';
import { getAlertIcon, SEVERITY_TONES } from '../alerts/alertAppearance';
import { sortByDistance } from '../boats/sortByDistance';
import { ChartSymbolTile } from '../chart/ChartSymbolTile';
import { formatFeatureName, formatFeatureSummary } from '../chart/featureText';
import type { ListRowProps } from '../common';
import { convertToCoordinates } from './mapGeometry';

interface MarkerListRow extends ListRowProps {
  selection: MapSelection;
}

export function createChartRows(
  markers: ChartMarker[],
  kind: SelectableFeature['kind'],
  origin: Coordinates | null,
): MarkerListRow[] {
  const features = markers.flatMap(({ id, feature, coordinate }) =>
    feature.kind === kind ? [{ id, feature, ...convertToCoordinates(coordinate) }] : [],
  );
  return sortByDistance(features, origin).map(({ id, feature, ...coordinates }) => ({
    selection: { type: 'chartFeature', id, feature, coordinates },
    leading: <ChartSymbolTile feature={feature} size={40} />,
    title: formatFeatureName(feature),
    subtitle: compact([
      origin && formatRelativePosition(origin, coordinates),
      formatFeatureSummary(feature),
    ]).join(' · '),
  }));
}

export function createAlertRows(
  alerts: SafetyAlert[],
  origin: Coordinates | null,
  now: number,
): MarkerListRow[] {
  return alerts.map(alert => ({
    selection: { type: 'safetyAlert', id: alert.id },
    icon: getAlertIcon(alert),
    tone: SEVERITY_TONES[alert.severity],
    title: alert.title,
    subtitle: formatAlertSubtitle(alert, origin, now),
  }));
}

export function createStationRows(
  stations: WeatherObservation[],
  origin: Coordinates | null,
  now: number,
): MarkerListRow[] {
  return sortByDistance(stations, origin).map(station => ({
    selection: { type: 'station', id: station.stationId },
    icon: 'sensors',
    title: `Station ${station.stationId}`,
    subtitle: formatPositionAndAge(origin, station, station.observedAt, now),
  }));
}
