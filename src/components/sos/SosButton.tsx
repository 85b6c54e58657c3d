import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme';
import { AppText, Touchable } from '../common';

interface SosButtonProps {
  /** Opens the account's active SOS in place of the sheet for a new one. */
  isActive: boolean;
}

export function SosButton({ isActive }: SosButtonProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isActive ? 'Open your SOS' : 'SOS'}
      onPress={() => navigation.navigate(isActive ? 'OwnSos' : 'SendSos')}
      style={[styles.button, { backgroundColor: colors.danger, borderColor: colors.onDanger }]}
    >
      <AppText variant="title" color="onDanger" allowFontScaling={false} style={styles.label}>
        SOS
      </AppText>
      {isActive && (
        <AppText variant="caption" color="onDanger" isBold allowFontScaling={false}>
          Details
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.sosButton,
    height: sizes.sosButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    boxShadow: '0 4px 16px rgba(220, 38, 38, 0.45)',
  },
  label: { letterSpacing: 1 },
});
