import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Scrim } from './Scrim';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  return (
    <Scrim label={title} onDismiss={() => onAnswer(false)} style={styles.scrim}>
      <Card style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="outline" onPress={() => onAnswer(false)} />
        </View>
      </Card>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  dialog: { flexShrink: 1, padding: spacing.xl, gap: spacing.sm, borderRadius: radii.sheet },
  text: { gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
