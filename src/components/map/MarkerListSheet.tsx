import { useState, type ReactElement } from 'react';

import { getViewportCenter } from '../../../domain/alerts/mapOverlay';
import { getTileZoom } from '../../../domain/charts/loadScene';
import { MIN_HARBOR_ZOOM } from '../../../domain/charts/tileFormat';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  mapFocusRequested,
  mapSelectionChanged,
  selectMapViewport,
  type MapSelection,
} from '../../store/slices/mapSlice';
import { useAlertOverlays } from '../alerts/useAlertOverlays';
import { sortByDistance } from '../boats/sortByDistance';
import { useChartScene } from '../chart/useChartScene';
import { AppText, BottomSheet, Button, ListRow, SectionLabel } from '../common';
import { createAlertRows, createChartRows, createStationRows } from './markerListRows';
import { useOwnFix } from './useOwnFix';

interface MarkerListSheetProps {
  onClose: () => void;
}

/**
 * Every marker in view that opens a card, except boats. A screen reader cannot reach a native
 * marker: react-native-maps passes on only its `title`, which opens an info window on each press.
 */
export function MarkerListSheet({ onClose }: MarkerListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { fix, isCurrent, now } = useOwnFix();
  // The first fix is kept, so that the rows do not reorder while they are being read.
  const [origin] = useState(isCurrent ? fix : null);
  const viewport = useAppSelector(selectMapViewport);
  const chartMarkers = useChartScene(viewport)?.markers ?? [];
  const { weatherMarkers, hazards } = useAlertOverlays();
  const weatherAlerts = weatherMarkers.alerts.map(({ alert }) => alert);

  const sections = [
    { title: 'Weather alerts', rows: createAlertRows(weatherAlerts, origin, now) },
    {
      title: 'Reported hazards',
      rows: createAlertRows(sortByDistance(hazards, origin), origin, now),
    },
    { title: 'Charted hazards', rows: createChartRows(chartMarkers, 'hazard', origin) },
    { title: 'Buoys and markers', rows: createChartRows(chartMarkers, 'aid', origin) },
    { title: 'Areas', rows: createChartRows(chartMarkers, 'zone', origin) },
    { title: 'Weather stations', rows: createStationRows(weatherMarkers.stations, origin, now) },
  ].filter(({ rows }) => rows.length > 0);

  function openCard(selection: MapSelection): void {
    onClose();
    dispatch(mapSelectionChanged(selection));
  }

  const listRows = sections.flatMap(({ title, rows }) => [
    <SectionLabel key={title}>{title}</SectionLabel>,
    ...rows.map(({ selection, ...row }) => (
      <ListRow key={selection.id} {...row} onPress={() => openCard(selection)} />
    )),
  ]);

  return (
    <BottomSheet title="On the map" rows={listRows} onClose={onClose}>
      <AppText variant="detail" color="textSecondary">
        Only what shows at this zoom, with your overlays. Other hazards may be closer.
      </AppText>
      {viewport && getTileZoom(viewport.zoom) < MIN_HARBOR_ZOOM && (
        <Button
          label="Zoom in for more"
          icon="zoom-in"
          variant="tonal"
          isCompact
          onPress={() => dispatch(mapFocusRequested([getViewportCenter(viewport)]))}
        />
      )}
    </BottomSheet>
  );
}
