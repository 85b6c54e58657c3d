import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import { isPositionStale } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { AppText, Avatar, Badge, BoatPhoto } from '../common';
import { CardCloseButton } from '../map/CardCloseButton';

const AVATAR_SIZE = 56;

interface BoatCardHeaderProps {
  position: Position;
  /** Null for a boater outside the user's crew. */
  member: CrewMember | null;
  onClose: () => void;
}

export function BoatCardHeader({ position, member, onClose }: BoatCardHeaderProps): ReactElement {
  const now = useNow();
  const { userId, displayName, boatName, recordedAt } = position;
  const age = preventLineBreaks(formatAge(recordedAt, now));
  return (
    <View style={styles.header}>
      <View>
        <Avatar userId={userId} displayName={displayName} size={AVATAR_SIZE} />
        <BoatPhoto url={member?.boatPhotoUrl ?? null} boatName={boatName} style={styles.photo} />
      </View>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.name}>
            {displayName}
          </AppText>
          <Badge label={member ? 'Crew' : 'Nearby'} tone={member ? 'primary' : 'neutral'} />
        </View>
        <AppText
          variant="detail"
          color={isPositionStale(position, now) ? 'onWarningContainer' : 'textSecondary'}
        >
          {boatName === null ? `Updated ${age}` : `${boatName} · updated ${age}`}
        </AppText>
      </View>
      <CardCloseButton onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Covers the avatar, which shows when the photo cannot be loaded.
  photo: { position: 'absolute', width: AVATAR_SIZE, height: AVATAR_SIZE },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
