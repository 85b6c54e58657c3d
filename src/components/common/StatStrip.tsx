import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Measurement } from '../../../domain/format/measurements';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

const MAX_STAT_FONT_SCALE = 1.2;

export interface Stat extends Measurement {
  label: string;
}

interface StatStripProps {
  stats: Stat[];
  valueVariant?: 'heading' | 'title' | 'display';
}

export function StatStrip({ stats, valueVariant = 'title' }: StatStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, index > 0 && styles.separated, { borderColor: colors.outline }]}
        >
          <AppText
            variant={valueVariant}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}
          >
            {value}
            {unit !== '' && (
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}
                style={styles.unit}
              >
                {` ${unit}`}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center' },
  separated: { borderLeftWidth: 1 },
  // A nested line height would clip the larger figure on Android.
  unit: { fontWeight: '500', letterSpacing: 0, lineHeight: undefined },
});
