import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { preventLineBreaks } from '../../../domain/format/text';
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
  const ageText = preventLineBreaks(`updated ${formatAge(recordedAt, now)}`);
  const ageColor = isPositionStale(position, now) ? 'onWarningContainer' : 'textSecondary';
  return (
    <MapCardHeader
      leading={
        <View style={styles.identity}>
          <View>
            <Avatar userId={userId} displayName={displayName} size={sizes.control} />
            <BoatPhoto
              url={member?.boatPhotoUrl ?? null}
              boatName={boatName}
              style={styles.photo}
            />
          </View>
          {member && (
            <View style={styles.badge}>
              <Badge label="Crew" />
            </View>
          )}
        </View>
      }
      title={displayName}
      subtitle={
        <>
          {boatName !== null && `${boatName} · `}
          <AppText variant="detail" color={ageColor}>
            {boatName === null ? upperFirst(ageText) : ageText}
          </AppText>
        </>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  // Covers the avatar, which shows when the photo cannot be loaded.
  photo: { position: 'absolute', width: sizes.control, height: sizes.control },
  badge: { marginTop: -spacing.md },
});
