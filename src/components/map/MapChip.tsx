import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, sizes, spacing, TONE_COLORS, type Tone } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../common';

interface MapChipProps {
  icon: IconName;
  label: string;
  /** A second, smaller line. */
  hint?: string;
  onPress?: () => void;
  /** Any tone except `primary` also tints the chip and its label. */
  tone?: Tone;
  accessibilityLabel?: string;
}

/** A status pill that floats over the map. */
export function MapChip({
  icon,
  label,
  hint,
  onPress,
  tone = 'primary',
  accessibilityLabel = label,
}: MapChipProps): ReactElement {
  const { colors } = useTheme();
  const tint = tone === 'primary' ? null : TONE_COLORS[tone];
  const pill = (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors[tint?.container ?? 'surface'], borderColor: colors.outline },
      ]}
    >
      <Icon name={icon} size={18} color={tint?.content ?? 'primary'} />
      <View style={styles.text}>
        <AppText variant="label" color={tint?.content} numberOfLines={2}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color={tint?.content ?? 'textSecondary'}>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.touchTarget}>
      {pill}
    </Touchable>
  ) : (
    <View aria-live="polite" style={styles.touchTarget}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  text: { flexShrink: 1 },
});
