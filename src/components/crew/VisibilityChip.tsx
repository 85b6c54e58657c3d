import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { selectSharingSummary, type SharingSummary } from '../../store/slices/sharingSummary';
import { radii, shadows, sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../common';
import { VISIBILITY_DETAILS } from '../settings/VisibilityOptions';

function describeVisibility(
  { visibility, viewerCount, isPending }: SharingSummary,
  hasLocationPermission: boolean,
): { icon: IconName; label: string } {
  if (isPending) {
    return { icon: 'schedule', label: 'Sharing change pending' };
  }
  if (!hasLocationPermission) {
    return { icon: 'location-off', label: 'Location off · not sharing' };
  }
  const { icon, title } = VISIBILITY_DETAILS[visibility];
  return { icon, label: viewerCount > 0 ? `${title} · sharing with ${viewerCount}` : title };
}

export function VisibilityChip(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const summary = useAppSelector(selectSharingSummary);
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const { icon, label } = describeVisibility(summary, hasLocationPermission);
  return (
    <Touchable
      aria-label={`Who can see me: ${label}`}
      onPress={() => navigation.navigate('WhoCanSeeMe')}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={18} color={summary.isPending ? 'onWarningContainer' : 'primary'} />
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    ...shadows.floating,
  },
  label: { flexShrink: 1 },
});
