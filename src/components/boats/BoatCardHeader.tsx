import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { formatAge } from '../../../domain/format/time';
import { isPositionStale } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { useNow } from '../../hooks/useNow';
import { sizes, spacing } from '../../theme';
import { AppText, Avatar, Badge, BoatPhoto } from '../common';
import { MapCardHeader } from '../map/MapCardHeader';

interface BoatCardHeaderProps {
  position: Position;
  /** Null for a boater outside the user's crew. */
  member: CrewMember | null;
  onClose: () => void;
}

export function BoatCardHeader({ position, member, onClose }: BoatCardHeaderProps): ReactElement {
  const now = useNow();
  const { userId, displayName, boatName, recordedAt } = position;
  const isStale = isPositionStale(position, now);
  const picture = (
    <View>
      <Avatar userId={userId} displayName={displayName} size={sizes.control} />
      <BoatPhoto url={member?.boatPhotoUrl ?? null} boatName={boatName} style={styles.photo} />
    </View>
  );
  return (
    <MapCardHeader leading={picture} title={displayName} onClose={onClose}>
      <View style={styles.boatRow}>
        {boatName !== null && (
          <AppText variant="label" numberOfLines={1} style={styles.boatName}>
            {boatName}
          </AppText>
        )}
        <Badge label={member ? 'Crew' : 'Nearby'} tone={member ? 'primary' : 'neutral'} />
      </View>
      <AppText
        variant="detail"
        color={isStale ? 'onWarningContainer' : 'textSecondary'}
        isBold={isStale}
      >
        {`Updated ${formatAge(recordedAt, now)}`}
      </AppText>
    </MapCardHeader>
  );
}

const styles = StyleSheet.create({
  // Covers the avatar, which shows when the photo cannot be loaded.
  photo: { position: 'absolute', width: sizes.control, height: sizes.control },
  boatRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  boatName: { flexShrink: 1 },
});
