import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNKNOWN_MEASUREMENT } from '../../../domain/format/measurements';
import { formatList, getFirstName } from '../../../domain/format/text';
import { formatDuration } from '../../../domain/format/time';
import {
  getSosPosition,
  isSosPositionStale,
  type SosAck,
  type SosAlert,
} from '../../../domain/sos/sosAlert';
import { useAppSelector } from '../../store/hooks';
import { selectSosAcks } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';
import { AppText, Card, Divider, ListRow, StatStrip, type Stat } from '../common';
import { SosAckRow } from './SosAckRow';

/** More rows would push the Mayday call off the screen. */
const MAX_ACK_ROWS = 2;

function createCountStat(label: string, count: number | null): Stat {
  return { label, ...(count === null ? UNKNOWN_MEASUREMENT : { value: String(count), unit: '' }) };
}

function formatAckNames(acks: SosAck[]): string {
  return formatList(
    acks.map(({ displayName }) => (displayName === null ? 'a boater' : getFirstName(displayName))),
  );
}

interface SosReachCardProps {
  alert: SosAlert;
}

/** Who the alert went to, and who has confirmed seeing it. */
export function SosReachCard({ alert }: SosReachCardProps): ReactElement {
  const acks = useAppSelector(selectSosAcks);
  const { kind, includesContacts, inRangeCount, contactCount } = alert;
  const position = getSosPosition(alert);
  const hasRecipients = Boolean(inRangeCount || contactCount);
  const stats = compact([
    kind === 'public' && createCountStat('Boaters in range', inRangeCount),
    includesContacts &&
      createCountStat(contactCount === 1 ? 'Trusted contact' : 'Trusted contacts', contactCount),
    createCountStat('Acknowledged', acks.length),
  ]);

  return (
    <Card style={styles.card}>
      <StatStrip stats={stats} valueVariant="display" />
      <View>
        <Divider />
        {kind === 'public' && position === null && (
          <ListRow
            icon="location-searching"
            tone="warning"
            title="Waiting for your position"
            subtitle="Nearby boaters can’t be alerted until your phone finds it."
          />
        )}
        {position !== null && isSosPositionStale(position, alert.updatedAt) && (
          <ListRow
            icon="history"
            tone="warning"
            title="Sent your last known position"
            subtitle={`It was ${formatDuration(alert.updatedAt - position.recordedAt)} old. A new one goes out when your phone finds it.`}
          />
        )}
        {inRangeCount === 0 && (
          <ListRow
            icon="person-off"
            tone="warning"
            title="Nobody on Sternlight is in range"
            subtitle="Boats that come within 5 miles will be alerted."
          />
        )}
        {hasRecipients && acks.length === 0 && (
          <ListRow
            icon="hourglass-top"
            tone="neutral"
            title="Nobody has acknowledged yet"
            subtitle="They may not have seen it."
          />
        )}
        {acks.slice(0, MAX_ACK_ROWS).map(ack => (
          <SosAckRow key={ack.userId} ack={ack} />
        ))}
        {acks.length > MAX_ACK_ROWS && (
          <AppText variant="detail" color="textSecondary" numberOfLines={2} style={styles.others}>
            {`Also ${formatAckNames(acks.slice(MAX_ACK_ROWS))}`}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  others: { marginBottom: spacing.sm },
});
