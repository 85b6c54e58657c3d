import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBillingStatus, selectIsOfferUnavailable } from '../../store/slices/billingSlice';
import {
  purchasePlus,
  refreshBillingStatus,
  restorePlus,
  type PurchaseOutcome,
} from '../../store/thunks/billingThunks';
import { spacing } from '../../theme';
import { AppText, Button, LegalLinks } from '../common';
import { formatOffer } from './formatOffer';
import { PurchaseNotice } from './PurchaseNotice';

type StoreRequest = 'purchase' | 'restore';

interface PurchasePanelProps {
  userId: string;
  isLapsed: boolean;
}

/** The Upgrade screen's footer for a user without Plus. */
export function PurchasePanel({ userId, isLapsed }: PurchasePanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const offer = useAppSelector(selectBillingStatus)?.offer;
  const isOfferUnavailable = useAppSelector(selectIsOfferUnavailable);
  const isOffline = useAppSelector(state => !state.connectivity.isNetworkConnected);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [latestRequest, setLatestRequest] = useState<StoreRequest | null>(null);
  const { runAction, isPending, errorMessage } = useAsyncAction(async (request: StoreRequest) => {
    setLatestRequest(request);
    setOutcome(null);
    setOutcome(await dispatch(request === 'purchase' ? purchasePlus(userId) : restorePlus()));
  });

  const activeRequest = isPending ? latestRequest : null;
  const isOfferLoading = offer === undefined && !isOffline;
  const actionLabel = isLapsed ? 'Renew' : 'Subscribe';

  return (
    <View>
      <View style={styles.offer}>
        <PurchaseNotice outcome={outcome} errorMessage={errorMessage} isOffline={isOffline} />
        {isOfferUnavailable && !isOffline ? (
          <Button
            label="Try again"
            icon="refresh"
            onPress={() => dispatch(refreshBillingStatus())}
          />
        ) : (
          <Button
            label={offer ? `${actionLabel} · ${formatOffer(offer)}` : actionLabel}
            isLoading={isOfferLoading || activeRequest === 'purchase'}
            isDisabled={isOffline || isPending}
            onPress={() => runAction('purchase')}
          />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          Renews until you cancel in your store account.
        </AppText>
      </View>
      <View style={styles.links}>
        <Button
          label="Restore purchase"
          variant="text"
          isCompact
          isLoading={activeRequest === 'restore'}
          isDisabled={isOffline || isPending}
          onPress={() => runAction('restore')}
        />
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm },
  // The outer links' padding extends into the footer's, so that large text fits on one line.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.sm,
  },
});
