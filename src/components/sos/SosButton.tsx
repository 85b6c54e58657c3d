import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { selectIsSosActive, selectIsSosActiveElsewhere } from '../../store/slices/sosSlice';
import { radii, sizes } from '../../theme';
import { AppText, Touchable } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencyGuidanceCard } from './EmergencyGuidanceCard';

interface SosButtonProps {
  /** Reduces the emergency guidance to its call button. */
  isCompact: boolean;
}

/** The map's SOS button. Without the location permission, emergency guidance replaces it. */
export function SosButton({ isCompact }: SosButtonProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLocationDenied = useAppSelector(selectIsLocationDenied);
  const isActive = useAppSelector(
    state => selectIsSosActive(state) || selectIsSosActiveElsewhere(state),
  );

  if (isLocationDenied && !isActive) {
    return isCompact ? <EmergencyCallButton /> : <EmergencyGuidanceCard />;
  }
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
