import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PlanStatus } from '../../../domain/billing/planText';
import type { Tone } from '../../theme';
import { ListRow } from '../common';
import { usePlanSummary } from './usePlanSummary';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  free: 'primary',
  active: 'success',
  paymentDue: 'warning',
  lapsed: 'neutral',
};

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const { status, isSubscribed, description } = usePlanSummary();
  return (
    <ListRow
      icon="workspace-premium"
      tone={STATUS_TONES[status]}
      title={isSubscribed ? 'Sternlight Plus' : 'Free plan'}
      subtitle={description}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
