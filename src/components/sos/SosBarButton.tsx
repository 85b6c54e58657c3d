import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

interface SosBarButtonProps {
  label: string;
  isOutlined?: boolean;
  onPress: () => void;
}

/** A button for the bar's red ground, which is the same in both themes. */
export function SosBarButton({
  label,
  isOutlined = false,
  onPress,
}: SosBarButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isOutlined ? colors.danger : colors.onDanger;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor: colors.onDanger }]}
    >
      <AppText variant="subheading" color={isOutlined ? 'onDanger' : 'danger'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
