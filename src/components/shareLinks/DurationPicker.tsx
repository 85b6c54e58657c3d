import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHARE_DURATIONS_HOURS } from '../../../domain/crew/sharing';
import { formatCount } from '../../../domain/format/text';
import type { LinkDurationHours } from '../../../domain/shareLinks/shareLink';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

interface DurationPickerProps {
  value: LinkDurationHours;
  onChange: (value: LinkDurationHours) => void;
}

export function DurationPicker({ value, onChange }: DurationPickerProps): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label="How long the link works" style={styles.group}>
      {SHARE_DURATIONS_HOURS.map(hours => {
        const isSelected = hours === value;
        return (
          <Touchable
            key={hours}
            role="radio"
            aria-label={formatCount(hours, 'hour')}
            aria-checked={isSelected}
            onPress={() => onChange(hours)}
            style={[styles.option, isSelected ? selectedColors : { borderColor: colors.outline }]}
          >
            <AppText variant="heading" color={isSelected ? 'onPrimaryContainer' : 'textPrimary'}>
              {hours}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}>
              {hours === 1 ? 'hour' : 'hours'}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.control,
  },
});
