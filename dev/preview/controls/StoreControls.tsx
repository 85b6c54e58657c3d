import type { ReactElement } from 'react';

import { parseFakeToken, type FakeBilling } from '../../fakes/fakeBilling';
import { OptionGroup } from './OptionGroup';
import { useObservableValue } from './useObservableValue';

interface StoreControlsProps {
  billing: FakeBilling;
}

export function StoreControls({ billing }: StoreControlsProps): ReactElement {
  const outcome = useObservableValue(billing.outcome);
  const isStoreReachable = useObservableValue(billing.isStoreReachable);
  const purchase = useObservableValue(billing.currentPurchase);
  return (
    <>
      <OptionGroup
        legend="Store"
        labels={{ reachable: 'Reachable', unreachable: 'Unreachable' }}
        value={isStoreReachable ? 'reachable' : 'unreachable'}
        onChange={value => billing.isStoreReachable.setValue(value === 'reachable')}
      />
      <OptionGroup
        legend="Next purchase"
        labels={{
          purchased: 'Succeeds',
          pending: 'Stays pending',
          cancelled: 'Is dismissed',
          failed: 'Fails',
        }}
        value={outcome}
        onChange={billing.outcome.setValue}
      />
      {purchase.state !== 'none' && (
        <OptionGroup
          legend="Subscription (read when the Plus screen opens)"
          labels={{
            renewing: 'Renewing',
            cancelled: 'Not renewing',
            gracePeriod: 'Payment failed',
            ended: 'Refunded',
          }}
          value={
            purchase.state === 'purchased' ? parseFakeToken(purchase.proof.token)?.state : undefined
          }
          onChange={billing.setSubscriptionState}
        />
      )}
    </>
  );
}
