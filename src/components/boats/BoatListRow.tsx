import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatRelativePosition,
  formatSpeed,
  joinMeasurement,
} from '../../../domain/format/measurements';
import { formatAge } from '../../../domain/format/time';
import { isPositionStale } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/slices/boatsSlice';
import { AppText, Avatar, ListRow } from '../common';

interface BoatListRowProps {
  position: Position;
  now: number;
  onSelect: (userId: string) => void;
}

export function BoatListRow({ position, now, onSelect }: BoatListRowProps): ReactElement {
  const ownFix = useAppSelector(selectOwnFix);
  const { userId, displayName, speedMph, recordedAt } = position;
  const isStale = isPositionStale(position, now);
  const details = compact([
    ownFix && formatRelativePosition(ownFix, position),
    joinMeasurement(formatSpeed(speedMph)),
  ]);
  return (
    <ListRow
      leading={<Avatar userId={userId} displayName={displayName} size={40} />}
      title={displayName}
      subtitle={details.join(' · ')}
      trailing={
        <AppText
          variant="caption"
          color={isStale ? 'onWarningContainer' : 'textSecondary'}
          isBold={isStale}
          style={styles.age}
        >
          {formatAge(recordedAt, now)}
        </AppText>
      }
      onPress={() => onSelect(userId)}
    />
  );
}

const styles = StyleSheet.create({
  age: { maxWidth: 66, textAlign: 'right' },
});
