import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme';
import { Button, EmptyState, LoadingState } from '../common';

interface TrackStatusProps {
  isLoading: boolean;
  errorMessage: string | null;
  onRetry: () => void;
}

/** Replaces a trip's map while its track is loading, has failed to load, or is empty. */
export function TrackStatus({ isLoading, errorMessage, onRetry }: TrackStatusProps): ReactElement {
  const insets = useSafeAreaInsets();
  if (isLoading) {
    return <LoadingState message="Loading track…" />;
  }
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top }]}>
      {errorMessage === null ? (
        <EmptyState
          icon="gps-off"
          tone="neutral"
          title="No track"
          message="This trip ended before it had a GPS position."
        />
      ) : (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="Couldn’t load the track"
          message={errorMessage}
        >
          <Button label="Try again" variant="tonal" onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The trip's sheet overlaps the bottom edge.
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: radii.sheet },
});
