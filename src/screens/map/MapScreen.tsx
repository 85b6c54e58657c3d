import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChartMarker } from '../../../domain/charts/chartScene';
import { HazardReportMarkers } from '../../components/alerts/HazardReportMarkers';
import { WeatherOverlay } from '../../components/alerts/WeatherOverlay';
import { BoatMarkers } from '../../components/boats/BoatMarkers';
import { CourseVectors } from '../../components/boats/CourseVectors';
import { isSelectableFeature } from '../../components/chart/featureText';
import { MarineMap, OwnBoatMarker, type MarineMapHandle } from '../../components/map';
import { CameraController } from '../../components/map/CameraController';
import { LayersSheet } from '../../components/map/LayersSheet';
import { MapBottomControls } from '../../components/map/MapBottomControls';
import { convertToCoordinates } from '../../components/map/mapGeometry';
import { MapTopControls, STATS_ROW_HEIGHT } from '../../components/map/MapTopControls';
import { MarkerListSheet } from '../../components/map/MarkerListSheet';
import { DEFAULT_CENTER, getSurroundingPoints } from '../../components/map/overviewPoints';
import { SelectionCard } from '../../components/map/SelectionCard';
import { SelectionRing } from '../../components/map/SelectionRing';
import { StatusBarFade } from '../../components/map/StatusBarFade';
import { SosMarkers } from '../../components/sos/SosMarkers';
import { ActiveTripLine } from '../../components/trips/ActiveTripLine';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectOwnFix } from '../../store/slices/boatsSlice';
import {
  followTargetChanged,
  mapScreenFocusChanged,
  mapSelectionChanged,
  mapViewportChanged,
  selectMapSelection,
  selectOverlays,
} from '../../store/slices/mapSlice';

export function MapScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const overlays = useAppSelector(selectOverlays);
  const selection = useAppSelector(selectMapSelection);
  const mapRef = useRef<MarineMapHandle>(null);
  const [initialPoints] = useState(() =>
    getSurroundingPoints(selectOwnFix(store.getState()) ?? DEFAULT_CENTER),
  );
  const [openSheet, setOpenSheet] = useState<'layers' | 'markerList' | null>(null);
  const [cardHeight, measureCard] = useMeasuredHeight();
  const [sheetHeight, measureSheet] = useMeasuredHeight();
  const [topControlsHeight, measureTopControls] = useMeasuredHeight();
  const [bottomControlsHeight, measureBottomControls] = useMeasuredHeight();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const isCardOpen = cardHeight > 0;
  const isLayersSheetOpen = openSheet === 'layers';
  const padding = isLayersSheetOpen
    ? { top: insets.top, bottom: Math.max(sheetHeight - tabBarHeight, 0) }
    : { top: insets.top + STATS_ROW_HEIGHT, bottom: cardHeight };

  useFocusEffect(
    useCallback(() => {
      dispatch(mapScreenFocusChanged(true));
      return () => dispatch(mapScreenFocusChanged(false));
    }, [dispatch]),
  );

  const openChartCard = useCallback(
    ({ id, feature, coordinate }: ChartMarker) => {
      if (isSelectableFeature(feature)) {
        const coordinates = convertToCoordinates(coordinate);
        dispatch(mapSelectionChanged({ type: 'chartFeature', id, feature, coordinates }));
      }
    },
    [dispatch],
  );
  const closeCard = useCallback(() => dispatch(mapSelectionChanged(null)), [dispatch]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <MarineMap
        ref={mapRef}
        initialPoints={initialPoints}
        padding={padding}
        hasScaleBar={!isCardOpen}
        onPress={closeCard}
        onChartMarkerPress={openChartCard}
        onGestureStart={() => dispatch(followTargetChanged(null))}
        onViewportChange={viewport => dispatch(mapViewportChanged(viewport))}
        style={StyleSheet.absoluteFill}
      >
        {overlays.weather && <WeatherOverlay />}
        {overlays.hazards && <HazardReportMarkers />}
        {overlays.traffic && <CourseVectors />}
        {selection?.type === 'chartFeature' && (
          <SelectionRing coordinates={selection.coordinates} />
        )}
        <ActiveTripLine />
        <BoatMarkers />
        <OwnBoatMarker />
        <SosMarkers />
      </MarineMap>
      <StatusBarFade />
      <CameraController
        mapRef={mapRef}
        controlInsets={{ top: topControlsHeight - STATS_ROW_HEIGHT, bottom: bottomControlsHeight }}
      />
      {!isLayersSheetOpen && (
        <MapTopControls
          isCompact={isCardOpen}
          onOpenLayers={() => setOpenSheet('layers')}
          onLayout={measureTopControls}
        />
      )}
      <MapBottomControls isCompact={isCardOpen} onLayout={measureBottomControls} />
      <View onLayout={measureCard} style={styles.card}>
        {selection && (
          <SelectionCard key={selection.id} selection={selection} onClose={closeCard} />
        )}
      </View>
      {isLayersSheetOpen && (
        <LayersSheet
          onLayout={measureSheet}
          onOpenMarkerList={() => setOpenSheet('markerList')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'markerList' && <MarkerListSheet onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  card: { maxHeight: '55%' },
});
