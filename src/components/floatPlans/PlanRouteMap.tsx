import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDeparture, getDestination, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { Icon } from '../common';
import { EndpointMarker, MapLine, MapMarker, MarineMap } from '../map';

const MARKER_SIZE = 32;

interface PlanRouteMapProps {
  plan: FloatPlan;
}

export function PlanRouteMap({ plan }: PlanRouteMapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const departure = getDeparture(plan);
  const destination = getDestination(plan);
  const points = compact([departure, destination, plan.lastPosition]);
  return (
    <MarineMap
      // The map frames its points only when it mounts.
      key={points.map(({ lat, lon }) => `${lat},${lon}`).join()}
      initialPoints={points}
      isInteractive={false}
      // Place names and buoys help a contact to describe a last position to rescuers.
      hasChartMarkers={plan.lastPosition !== null}
      style={[styles.map, plan.lastPosition && styles.tallMap]}
    >
      <MapLine
        coordinates={[departure, destination]}
        color={isDark ? colors.onBrandSecondary : colors.brand}
        isDashed
      />
      <EndpointMarker coordinates={departure} kind="start" accessibilityLabel="Departure" />
      <EndpointMarker coordinates={destination} kind="end" accessibilityLabel="Destination" />
      {plan.lastPosition && (
        <MapMarker
          coordinates={plan.lastPosition}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          contentKey="lastPosition"
          layer="crew"
          accessibilityLabel="Last position"
        >
          <View
            style={[
              styles.marker,
              { backgroundColor: colors.danger, borderColor: colors.onDanger },
            ]}
          >
            <Icon name="sailing" size={16} color="onDanger" />
          </View>
        </MapMarker>
      )}
    </MarineMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 150, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  tallMap: { height: 220 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
