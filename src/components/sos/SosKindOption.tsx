import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, Badge, Icon, Touchable, type IconName } from '../common';

interface SosKindOptionProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

export function SosKindOption({
  icon,
  title,
  description,
  isSelected,
  isLocked = false,
  onPress,
}: SosKindOptionProps): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { borderColor: colors.danger, backgroundColor: colors.dangerContainer };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected ? selectedColors : { borderColor: colors.outline }]}
    >
      <View style={styles.iconRow}>
        <Icon name={icon} color={isSelected ? 'onDangerContainer' : 'textSecondary'} />
        {isSelected && <Icon name="check-circle" size={20} color="onDangerContainer" />}
        {isLocked && <Badge label="Plus" />}
      </View>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" color="textSecondary">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, padding: 10, borderWidth: 2, borderRadius: radii.card },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
