import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectSelectedBoatId } from '../../store/slices/boatLayout';
import {
  selectBoatPosition,
  selectBoatsClockTime,
  selectIsCrewBoat,
} from '../../store/slices/boatsSlice';
import { mapSelectionChanged } from '../../store/slices/mapSlice';
import { MapMarker } from '../map';
import { BOAT_LABEL_HEIGHT, BoatLabel, estimateLabelWidth } from './BoatLabel';
import { CREW_SYMBOL_SIZE, CrewBoatSymbol } from './CrewBoatSymbol';
import { createMarkerContent, type MarkerContent } from './markerContent';
import { NEARBY_SYMBOL_SIZE, NearbyBoatSymbol } from './NearbyBoatSymbol';

function selectMarkerContent(state: RootState, userId: string): MarkerContent | null {
  const position = selectBoatPosition(state, userId);
  return position && createMarkerContent(position, selectBoatsClockTime(state));
}

interface BoatMarkerProps {
  userId: string;
}

/** Selects its own position, so that an update renders this marker and no other. */
export const BoatMarker = memo(function BoatMarkerView({
  userId,
}: BoatMarkerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const position = useAppSelector(state => selectBoatPosition(state, userId));
  const content = useAppSelector(state => selectMarkerContent(state, userId), shallowEqual);
  const isCrew = useAppSelector(state => selectIsCrewBoat(state, userId));
  const isSelected = useAppSelector(state => selectSelectedBoatId(state) === userId);
  if (position === null || content === null) {
    return null;
  }

  const symbolSize = isCrew ? CREW_SYMBOL_SIZE : NEARBY_SYMBOL_SIZE;
  const height = symbolSize + BOAT_LABEL_HEIGHT;
  const spokenDetail = content.isStale ? `${content.detail} ago` : content.detail;
  return (
    <MapMarker
      coordinates={position}
      width={estimateLabelWidth(content)}
      height={height}
      anchor={{ x: 0.5, y: symbolSize / 2 / height }}
      contentKey={JSON.stringify([content, isCrew, isSelected])}
      layer={isCrew ? 'crew' : 'nearby'}
      accessibilityLabel={`${content.displayName}, ${isCrew ? 'crew' : 'nearby'}, ${spokenDetail}`}
      onPress={() => dispatch(mapSelectionChanged({ type: 'boat', id: userId }))}
    >
      <View style={styles.marker}>
        {isCrew ? (
          <CrewBoatSymbol userId={userId} content={content} />
        ) : (
          <NearbyBoatSymbol content={content} />
        )}
        <BoatLabel content={content} isSelected={isSelected} />
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
});
