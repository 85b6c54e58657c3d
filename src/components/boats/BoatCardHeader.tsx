import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAge } from '../../../domain/format/time';
import { isPositionStale } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { AppText, Avatar, Badge, IconButton } from '../common';

interface BoatCardHeaderProps {
  position: Position;
  isCrew: boolean;
  onClose: () => void;
}

export function BoatCardHeader({ position, isCrew, onClose }: BoatCardHeaderProps): ReactElement {
  const now = useNow();
  const { userId, displayName, boatName, recordedAt } = position;
  const age = formatAge(recordedAt, now);
  return (
    <View style={styles.header}>
      <Avatar userId={userId} displayName={displayName} size={52} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.name}>
            {displayName}
          </AppText>
          <Badge label={isCrew ? 'Crew' : 'Nearby'} tone={isCrew ? 'primary' : 'neutral'} />
        </View>
        <AppText
          variant="detail"
          color={isPositionStale(position, now) ? 'onWarningContainer' : 'textSecondary'}
        >
          {boatName === null ? `Updated ${age}` : `${boatName} · updated ${age}`}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label="Close"
        color="textSecondary"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  closeButton: { marginHorizontal: -spacing.md },
});
