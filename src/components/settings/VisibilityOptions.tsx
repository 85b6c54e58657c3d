import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { visibilitySchema, type Visibility } from '../../../domain/user/user';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon, ListRow, Touchable, type IconName } from '../common';

export const VISIBILITY_DETAILS: Record<
  Visibility,
  { icon: IconName; title: string; subtitle: string }
> = {
  visible: {
    icon: 'visibility',
    title: 'Visible',
    subtitle: 'Boaters within 5 miles see your name, position and speed.',
  },
  crew: { icon: 'people', title: 'Crew only', subtitle: 'Only the crew you choose.' },
  hidden: {
    icon: 'visibility-off',
    title: 'Hidden',
    subtitle: 'Like Crew only, and you answer a stranger’s SOS anonymously.',
  },
};

interface VisibilityOptionsProps {
  value: Visibility | null;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({ value, onChange }: VisibilityOptionsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Visibility to nearby boaters" style={styles.group}>
      {visibilitySchema.options.map(visibility => {
        const isSelected = visibility === value;
        const details = VISIBILITY_DETAILS[visibility];
        return (
          <Touchable
            key={visibility}
            role="radio"
            aria-label={details.title}
            accessibilityHint={details.subtitle}
            aria-checked={isSelected}
            onPress={() => onChange(visibility)}
            style={[
              styles.option,
              {
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.primary : colors.outline,
              },
            ]}
          >
            <ListRow
              {...details}
              tone={isSelected ? 'primary' : 'neutral'}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
