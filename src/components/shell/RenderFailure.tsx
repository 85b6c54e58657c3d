import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { lightColors, spacing } from '../../theme';
import { Button, EmptyState } from '../common';
import { EmergencyCallButton } from '../sos/EmergencyCallButton';

/** Depends on neither the store nor the navigator, since either may be what failed. */
export function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="error-outline"
        tone="warning"
        title="Sternlight hit a problem"
        message="In a life-threatening emergency, call the coast guard on VHF channel 16 or the emergency number."
      >
        <EmergencyCallButton />
        <Button label="Try again" variant="outline" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: lightColors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxl },
});
