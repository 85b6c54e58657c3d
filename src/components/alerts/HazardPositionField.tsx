import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { HazardForm } from '../../../domain/alerts/hazardReport';
import { formatCoordinates } from '../../../domain/format/coordinates';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { radii, spacing } from '../../theme';
import { AppText, IconButton } from '../common';
import { PositionPicker } from '../map';
import { useOwnFix } from '../map/useOwnFix';

/** A smaller change of the map's centre comes from its layout, not from the user. */
const MIN_PICK_DISTANCE_M = 20;

interface HazardPositionFieldProps {
  control: Control<HazardForm>;
}

/** Starts at the user's position. It has no value until there is a current fix or the map is moved. */
export function HazardPositionField({ control }: HazardPositionFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const { fix, isCurrent } = useOwnFix();
  const [resetCount, setResetCount] = useState(0);
  const firstCenter = useRef<Coordinates | null>(null);
  const isAwaitingFix = useRef(!isCurrent);

  useEffect(() => {
    if (isAwaitingFix.current && isCurrent && !field.value) {
      isAwaitingFix.current = false;
      setResetCount(count => count + 1);
    }
  }, [isCurrent, field.value]);

  function handleCenterChange(center: Coordinates): void {
    firstCenter.current ??= center;
    const isMoved = calculateDistanceM(firstCenter.current, center) >= MIN_PICK_DISTANCE_M;
    const isAtCurrentFix =
      fix !== null && isCurrent && calculateDistanceM(fix, center) < MIN_PICK_DISTANCE_M;
    if (field.value || isMoved || isAtCurrentFix) {
      field.onChange(center);
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        Where is it? Move the map under the pin.
      </AppText>
      <View style={styles.map}>
        <PositionPicker key={resetCount} initialCoordinates={fix} onChange={handleCenterChange} />
        {isCurrent && (
          <IconButton
            icon="my-location"
            label="Use my position"
            color="primary"
            isFloating
            onPress={() => setResetCount(resetCount + 1)}
            style={styles.resetButton}
          />
        )}
      </View>
      <AppText
        aria-live="polite"
        variant="detail"
        color={fieldState.error ? 'onDangerContainer' : 'textSecondary'}
      >
        {field.value
          ? formatCoordinates(field.value)
          : (fieldState.error?.message ?? 'No position picked yet')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 6 },
  map: { flexGrow: 1, minHeight: 200, borderRadius: radii.card, overflow: 'hidden' },
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
