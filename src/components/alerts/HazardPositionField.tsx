import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { HazardForm } from '../../../domain/alerts/hazardReport';
import { formatCoordinates } from '../../../domain/format/coordinates';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { radii, spacing } from '../../theme';
import { AppText, IconButton } from '../common';
import { PositionPicker } from '../map';
import { useOwnFix } from '../map/useOwnFix';

interface HazardPositionFieldProps {
  control: Control<HazardForm>;
  /** True while a gesture moves the map. The field has no value then. */
  isMapMoving: boolean;
  onMapMovingChange: (isMapMoving: boolean) => void;
}

/** Starts at the user's position. It has no value until there is a current fix or the map is moved. */
export function HazardPositionField({
  control,
  isMapMoving,
  onMapMovingChange,
}: HazardPositionFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const { fix, isCurrent } = useOwnFix();
  const [resetCount, setResetCount] = useState(0);
  const emptyText = isMapMoving ? 'Moving the pin…' : 'No position picked yet';

  function setPosition(coordinates: Coordinates | null): void {
    field.onChange(coordinates);
    onMapMovingChange(coordinates === null);
  }

  function resetToOwnPosition(): void {
    if (fix !== null) {
      setPosition({ lat: fix.lat, lon: fix.lon });
      setResetCount(resetCount + 1);
    }
  }

  const fillEmptyField = useEffectEvent(() => {
    if (!field.value && !isMapMoving) {
      resetToOwnPosition();
    }
  });

  useEffect(() => {
    if (isCurrent) {
      fillEmptyField();
    }
  }, [isCurrent]);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        Where is it? Tap or drag the map.
      </AppText>
      <View style={styles.map}>
        <PositionPicker key={resetCount} initialCoordinates={fix} onChange={setPosition} />
        {isCurrent && (
          <IconButton
            icon="my-location"
            label="Use my position"
            color="primary"
            isFloating
            onPress={resetToOwnPosition}
            style={styles.resetButton}
          />
        )}
      </View>
      <AppText
        aria-live="polite"
        variant="detail"
        color={fieldState.error ? 'onDangerContainer' : 'textSecondary'}
      >
        {field.value ? formatCoordinates(field.value) : (fieldState.error?.message ?? emptyText)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: 6 },
  map: { flexGrow: 1, minHeight: 200, borderRadius: radii.card, overflow: 'hidden' },
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
