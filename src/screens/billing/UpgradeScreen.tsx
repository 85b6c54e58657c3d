import { useIsFocused, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitRow } from '../../components/billing/BenefitRow';
import { listBenefits } from '../../components/billing/benefits';
import { PurchasePanel } from '../../components/billing/PurchasePanel';
import { SubscriptionPanel } from '../../components/billing/SubscriptionPanel';
import { usePlanSummary } from '../../components/billing/usePlanSummary';
import { BrandScreen, IconButton, Notice } from '../../components/common';
import type { RootStackParamList } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanQueryStore } from '../../store/slices/billingSlice';
import { selectUserId } from '../../store/slices/sessionSlice';
import { showToast } from '../../store/slices/toastSlice';
import { refreshBillingStatus } from '../../store/thunks/billingThunks';
import { spacing } from '../../theme';

/** Returns to the previous screen when Plus turns on, by a purchase, a restore or a late approval. */
function useCloseOnUpgrade(isSubscribed: boolean): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const wasSubscribed = useRef(isSubscribed);
  useEffect(() => {
    // An incoming SOS can open above this screen, and must not be the one that closes.
    if (!isFocused) {
      return;
    }
    if (isSubscribed && !wasSubscribed.current) {
      dispatch(showToast('Plus is on. Welcome aboard.'));
      navigation.goBack();
    }
    wasSubscribed.current = isSubscribed;
  }, [dispatch, isFocused, isSubscribed, navigation]);
}

export function UpgradeScreen(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const feature = useRoute<RouteProp<RootStackParamList, 'Upgrade'>>().params?.feature;
  const userId = useAppSelector(selectUserId);
  const canQueryStore = useAppSelector(selectCanQueryStore);
  const { status, isSubscribed } = usePlanSummary();

  useCloseOnUpgrade(isSubscribed);
  useEffect(() => {
    if (canQueryStore) {
      void dispatch(refreshBillingStatus());
    }
  }, [canQueryStore, dispatch]);

  if (userId === null) {
    return null;
  }
  // A user who came from the SOS sheet may be in an emergency.
  const subtitle =
    feature === 'privateSos'
      ? 'Need help now? A public SOS is free.'
      : 'Keep your crew in the loop.';

  return (
    <BrandScreen
      title="Sternlight Plus"
      subtitle={subtitle}
      cornerAction={
        <IconButton icon="close" label="Close" color="onBrand" onPress={navigation.goBack} />
      }
      footer={
        isSubscribed ? (
          <SubscriptionPanel />
        ) : (
          <PurchasePanel userId={userId} isLapsed={status === 'lapsed'} />
        )
      }
    >
      <View style={styles.benefits}>
        {listBenefits(feature).map(benefit => (
          <BenefitRow
            key={benefit.title}
            benefit={benefit}
            isHighlighted={feature !== undefined && benefit.features.includes(feature)}
            isUnlocked={isSubscribed}
          />
        ))}
      </View>
      <Notice
        tone="neutral"
        icon="support"
        message="Public SOS, maps and alerts are always free."
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  // Cancels the vertical padding of the first and last rows.
  benefits: { marginVertical: -spacing.sm },
});
