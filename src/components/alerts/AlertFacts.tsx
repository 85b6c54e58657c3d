import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { formatCoordinates } from '../../../domain/format/coordinates';
import { formatClockTime } from '../../../domain/format/time';
import { useAlertClock } from '../../hooks/useAlertClock';
import { spacing } from '../../theme';
import { AppText, Card, Divider } from '../common';

interface Fact {
  label: string;
  text: string | null;
}

function listFacts(alert: SafetyAlert, now: number): Fact[] {
  if (alert.source === 'hazard_report') {
    return [
      { label: 'Position', text: formatCoordinates(alert) },
      { label: 'Expires', text: formatClockTime(alert.validUntil, now) },
    ];
  }
  const issueTime = formatClockTime(alert.issuedAt, now);
  return [
    { label: 'Details', text: alert.description },
    { label: 'Area', text: alert.areaName },
    { label: 'Issued', text: alert.issuer ? `${issueTime} by ${alert.issuer}` : issueTime },
  ];
}

interface AlertFactsProps {
  alert: SafetyAlert;
}

export function AlertFacts({ alert }: AlertFactsProps): ReactElement {
  const facts = listFacts(alert, useAlertClock()).filter(({ text }) => text);
  return (
    <Card>
      {facts.map(({ label, text }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View style={styles.fact}>
            <AppText role="heading" variant="overline" color="textSecondary">
              {label}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { gap: spacing.xs },
});
