import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import {
  selectBillingStatus,
  selectIsOfferUnavailable,
  selectQueuedProof,
} from '../../store/slices/billingSlice';
import type { PurchaseOutcome } from '../../store/thunks/billingThunks';
import { ErrorNotice, Notice } from '../common';
import { usePlanSummary } from './usePlanSummary';

interface PurchaseNoticeProps {
  /** The result of the latest purchase or restore. */
  outcome: PurchaseOutcome | null;
  errorMessage: string | null;
  isOffline: boolean;
}

/** Shows the most important fact about the purchase, if there is one. */
export function PurchaseNotice({
  outcome,
  errorMessage,
  isOffline,
}: PurchaseNoticeProps): ReactElement | null {
  const plan = usePlanSummary();
  const queuedProof = useAppSelector(selectQueuedProof);
  const billingStatus = useAppSelector(selectBillingStatus);
  const isOfferUnavailable = useAppSelector(selectIsOfferUnavailable);

  if (errorMessage !== null) {
    return <ErrorNotice message={errorMessage} />;
  }
  if (queuedProof !== null) {
    return (
      <Notice
        tone="primary"
        icon="sync"
        title="Purchase not confirmed yet."
        message="We’ll keep trying. You won’t pay twice."
      />
    );
  }
  if (isOffline) {
    return (
      <Notice icon="cloud-off" title="No signal." message="You can subscribe when you have one." />
    );
  }
  if (outcome === 'unverified') {
    return <ErrorNotice message="We couldn’t confirm your purchase. Tap Restore purchase." />;
  }
  if (outcome === 'failed') {
    return (
      <ErrorNotice message="The store couldn’t finish that. Your plan hasn’t changed. Try again." />
    );
  }
  if (outcome === 'pending' || billingStatus?.currentPurchase.state === 'pending') {
    return (
      <Notice
        tone="primary"
        icon="hourglass-top"
        title="Purchase pending."
        message="Plus turns on once the store approves it."
      />
    );
  }
  if (outcome === 'cancelled') {
    return (
      <Notice tone="neutral" icon="info-outline" title="Canceled." message="You weren’t charged." />
    );
  }
  if (outcome === 'none') {
    return (
      <Notice
        tone="neutral"
        icon="info-outline"
        title="Nothing to restore."
        message="This phone’s store account has no active subscription."
      />
    );
  }
  if (isOfferUnavailable) {
    return <ErrorNotice message="Can’t get the price from the store." />;
  }
  if (plan.status === 'lapsed') {
    return (
      <Notice
        icon="history"
        title={`${plan.description}.`}
        message="Your trips and plans are kept. Crew sharing resumes if you renew."
      />
    );
  }
  return null;
}
