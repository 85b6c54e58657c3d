import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { canWatchMember } from '../../../domain/crew/sharing';
import {
  formatRelativePosition,
  formatSpeed,
  joinMeasurement,
} from '../../../domain/format/measurements';
import { preventLineBreaks } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Position } from '../../../domain/position/position';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import {
  selectCrewPosition,
  selectIsMemberLive,
  selectOwnFix,
} from '../../store/slices/boatsSlice';
import { spacing } from '../../theme';
import { AppText, Avatar, Badge } from '../common';

function describePosition(position: Position, ownFix: Coordinates | null, now: number): string {
  return [
    joinMeasurement(formatSpeed(position.speedMph)),
    ...(ownFix ? [formatRelativePosition(ownFix, position)] : []),
    formatAge(position.recordedAt, now),
  ]
    .map(preventLineBreaks)
    .join(' · ');
}

interface MemberSummaryProps {
  member: CrewMember;
  trailing?: ReactElement;
}

/** A member's avatar and name, with where they are or why that is unknown. */
export function MemberSummary({ member, trailing }: MemberSummaryProps): ReactElement {
  const now = useNow();
  const position = useAppSelector(state => selectCrewPosition(state, member.userId));
  const ownFix = useAppSelector(selectOwnFix);
  const isLive = useAppSelector(state => selectIsMemberLive(state, member.userId));
  const noPositionText = canWatchMember(member, now)
    ? 'Sharing · no position yet'
    : 'Not sharing with you';

  return (
    <View style={styles.summary}>
      <Avatar userId={member.userId} displayName={member.displayName} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="subheading" numberOfLines={2} style={styles.name}>
            {member.displayName}
          </AppText>
          {isLive && <Badge label="Live" tone="success" />}
        </View>
        <AppText variant="detail" color="textSecondary">
          {position ? describePosition(position, ownFix, now) : noPositionText}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
