import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNKNOWN_MEASUREMENT } from '../../../domain/format/measurements';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectNearbyCount } from '../../store/slices/boatsSlice';
import { spacing } from '../../theme';
import { Icon, StatStrip, Touchable } from '../common';
import { BoatListSheet } from './BoatListSheet';

/** The number of boats nearby, which opens their list. */
export function NearbyButton(): ReactElement {
  const { colors } = useTheme();
  const nearbyCount = useAppSelector(selectNearbyCount);
  const [isListOpen, setIsListOpen] = useState(false);
  const value = String(nearbyCount ?? UNKNOWN_MEASUREMENT.value);
  return (
    <>
      <Touchable
        aria-label={`Nearby boats: ${nearbyCount ?? 'unknown'}`}
        hitSlop={spacing.sm}
        onPress={() => setIsListOpen(true)}
        style={[styles.button, { borderColor: colors.outline }]}
      >
        <View importantForAccessibility="no-hide-descendants">
          <StatStrip valueVariant="heading" stats={[{ label: 'Nearby', value, unit: '' }]} />
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </View>
      </Touchable>
      {isListOpen && <BoatListSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '33%', justifyContent: 'center', paddingRight: spacing.md, borderLeftWidth: 1 },
  chevron: { position: 'absolute', right: spacing.xs },
});
