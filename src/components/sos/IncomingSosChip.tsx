import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { useRelativeSosPosition } from './useRelativeSosPosition';

interface IncomingSosChipProps {
  alert: SosAlert;
}

export function IncomingSosChip({ alert }: IncomingSosChipProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const relativePosition = useRelativeSosPosition(alert);
  return (
    <Touchable
      onPress={() => navigation.navigate('IncomingSos', { alertId: alert.id })}
      style={[styles.chip, { backgroundColor: colors.danger }]}
    >
      <Icon name="sos" color="onDanger" />
      <AppText variant="label" color="onDanger" isBold numberOfLines={1} style={styles.name}>
        {`${getFirstName(alert.displayName)} needs help`}
      </AppText>
      <AppText variant="label" color="onDanger">
        {relativePosition}
      </AppText>
      <Icon name="chevron-right" size={20} color="onDanger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  name: { flex: 1 },
});
