import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getFirstName } from '../../../domain/format/text';
import type { SosAlert } from '../../../domain/sos/sosAlert';
import { SosChip } from './SosChip';
import { useRelativeSosPosition } from './useRelativeSosPosition';

interface IncomingSosChipProps {
  alert: SosAlert;
}

export function IncomingSosChip({ alert }: IncomingSosChipProps): ReactElement {
  const navigation = useNavigation();
  const relativePosition = useRelativeSosPosition(alert);
  return (
    <SosChip
      label={`${getFirstName(alert.displayName)} needs help`}
      detail={relativePosition}
      onPress={() => navigation.navigate('IncomingSos', { alertId: alert.id })}
    />
  );
}
