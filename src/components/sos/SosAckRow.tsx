import type { ReactElement } from 'react';

import { formatDistance, joinMeasurement } from '../../../domain/format/measurements';
import { getFirstName } from '../../../domain/format/text';
import { formatAge } from '../../../domain/format/time';
import type { SosAck } from '../../../domain/sos/sosAlert';
import { useServerNow } from '../../hooks/useServerNow';
import { Avatar, Icon, IconTile, ListRow } from '../common';

interface SosAckRowProps {
  ack: SosAck;
}

export function SosAckRow({ ack }: SosAckRowProps): ReactElement {
  const { userId, displayName, distanceM, ackAt } = ack;
  const age = formatAge(ackAt, useServerNow());
  return (
    <ListRow
      title={`${displayName === null ? 'A boater' : getFirstName(displayName)} acknowledged`}
      subtitle={
        distanceM === null ? age : `${joinMeasurement(formatDistance(distanceM))} away · ${age}`
      }
      leading={
        displayName === null ? (
          <IconTile icon="sailing" tone="neutral" />
        ) : (
          <Avatar userId={userId} displayName={displayName} size={40} />
        )
      }
      trailing={<Icon name="check-circle" color="onSuccessContainer" />}
    />
  );
}
