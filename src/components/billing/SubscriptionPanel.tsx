import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoreName } from '../../../domain/billing/purchaseProof';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';
import { Button, LegalLinks, Notice } from '../common';
import { usePlanSummary } from './usePlanSummary';

const MANAGEMENT_LINKS: Record<StoreName, { label: string; url: string }> = {
  appStore: {
    label: 'Manage in the App Store',
    url: 'https://apps.apple.com/account/subscriptions',
  },
  playStore: {
    label: 'Manage in Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

/** The Upgrade screen's footer for a subscriber. */
export function SubscriptionPanel(): ReactElement {
  const openLink = useOpenLink();
  const { status, description, store } = usePlanSummary();
  const managementLink = store && MANAGEMENT_LINKS[store];
  return (
    <>
      <View style={styles.panel}>
        {status === 'paymentDue' ? (
          <Notice icon="credit-card" title="Payment failed." message={`${description}.`} />
        ) : (
          <Notice
            tone="success"
            icon="check-circle"
            title="You have Plus."
            message={`${description}.`}
          />
        )}
        {managementLink && (
          <Button
            label={managementLink.label}
            variant={status === 'paymentDue' ? 'primary' : 'outline'}
            icon="open-in-new"
            onPress={() => openLink(managementLink.url)}
          />
        )}
      </View>
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
