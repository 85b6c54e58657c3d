import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedBoatId } from '../../store/slices/boatLayout';
import { selectBoatPosition, selectIsCrewBoat } from '../../store/slices/boatsSlice';
import { mapSelectionChanged } from '../../store/slices/mapSlice';
import { MapMarker } from '../map';
import { BoatLabel } from './BoatLabel';
import { CrewBoatSymbol } from './CrewBoatSymbol';
import { calculateMarkerBounds } from './labelLayout';
import { getMarkerSize, selectLabelSide, selectMarkerContent } from './markerSelectors';
import { NearbyBoatSymbol } from './NearbyBoatSymbol';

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
  const labelSide = useAppSelector(state => selectLabelSide(state, userId));
  if (position === null || content === null) {
    return null;
  }

  const bounds = calculateMarkerBounds(getMarkerSize(content, isCrew), labelSide);
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const spokenDetail = content.isStale ? `${content.detail} ago` : content.detail;
  return (
    <MapMarker
      coordinates={position}
      width={width}
      height={height}
      anchor={{ x: -bounds.left / width, y: -bounds.top / height }}
      contentKey={JSON.stringify([content, isCrew, isSelected, labelSide])}
      layer={isCrew ? 'crew' : 'nearby'}
      accessibilityLabel={`${content.displayName}, ${isCrew ? 'crew' : 'nearby'}, ${spokenDetail}`}
      onPress={() => dispatch(mapSelectionChanged({ type: 'boat', id: userId }))}
    >
      <View style={[styles.marker, labelSide && sideStyles[labelSide]]}>
        {isCrew ? (
          <CrewBoatSymbol userId={userId} content={content} />
        ) : (
          <NearbyBoatSymbol content={content} />
        )}
        {labelSide && <BoatLabel content={content} isSelected={isSelected} />}
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
});

const sideStyles = StyleSheet.create({
  below: { flexDirection: 'column' },
  above: { flexDirection: 'column-reverse' },
  right: { flexDirection: 'row' },
  left: { flexDirection: 'row-reverse' },
});
