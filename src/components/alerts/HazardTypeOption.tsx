import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../common';

/** A larger label would break inside a word at a quarter of a small phone's width. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface HazardTypeOptionProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function HazardTypeOption({
  icon,
  label,
  isSelected,
  onPress,
}: HazardTypeOptionProps): ReactElement {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineStrong };
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.tile, tileColors]}>
        <Icon name={icon} color={isSelected ? 'onPrimary' : 'primary'} />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'textPrimary'}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { width: '25%', gap: spacing.xs },
  label: { alignSelf: 'center', maxWidth: 84 },
  tile: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
