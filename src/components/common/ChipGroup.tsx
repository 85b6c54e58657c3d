import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Widens the chips to fill the row. */
  isStretched?: boolean;
}

/** A single choice among short options, such as list filters. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.outlineStrong };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isStretched && styles.stretched]}
          >
            <View style={[styles.chip, isSelected ? selectedColors : defaultColors]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  stretched: { flexGrow: 1 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
