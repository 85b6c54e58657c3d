import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText, Badge, Icon, Touchable, type IconName } from '../common';

interface SosKindOptionProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  isLocked?: boolean;
  /** Shows one row, without `icon` and `description`. */
  isCompact: boolean;
  onPress: () => void;
}

export function SosKindOption({
  icon,
  title,
  description,
  isSelected,
  isLocked = false,
  isCompact,
  onPress,
}: SosKindOptionProps): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { borderColor: colors.danger, backgroundColor: colors.dangerContainer };
  const heading = <AppText variant="subheading">{title}</AppText>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected ? selectedColors : { borderColor: colors.outline }]}
    >
      <View style={styles.firstRow}>
        {isCompact ? (
          heading
        ) : (
          <Icon name={icon} color={isSelected ? 'onDangerContainer' : 'textSecondary'} />
        )}
        {isSelected && <Icon name="check-circle" size={20} color="onDangerContainer" />}
        {isLocked && <Badge label="Plus" />}
      </View>
      {!isCompact && (
        <View>
          {heading}
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    padding: 10,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  firstRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
