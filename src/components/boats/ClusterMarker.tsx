import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoatCluster } from '../../../domain/nearby/clusterBoats';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch } from '../../store/hooks';
import { frameBoats } from '../../store/thunks/boatsThunks';
import { radii } from '../../theme';
import { AppText, Icon } from '../common';
import { MapMarker } from '../map';

const WIDTH = 68;
const HEIGHT = 48;

interface ClusterMarkerProps {
  cluster: BoatCluster;
}

export const ClusterMarker = memo(function ClusterMarkerView({
  cluster: { center, userIds },
}: ClusterMarkerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  return (
    <MapMarker
      coordinates={center}
      width={WIDTH}
      height={HEIGHT}
      contentKey={String(userIds.length)}
      layer="nearby"
      accessibilityLabel={`${userIds.length} boats. Zoom in`}
      onPress={() => dispatch(frameBoats(userIds))}
    >
      <View style={styles.marker}>
        <View
          style={[styles.badge, { backgroundColor: colors.brand, borderColor: colors.onBrand }]}
        >
          <Icon name="sailing" size={16} color="onBrand" />
          <AppText variant="label" color="onBrand" isBold allowFontScaling={false}>
            {userIds.length}
          </AppText>
        </View>
      </View>
    </MapMarker>
  );
}, isEqual);

const styles = StyleSheet.create({
  marker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 9,
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
