import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { Button, LoadingState, Notice } from '../common';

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
    <View style={[styles.container, { paddingTop: insets.top + sizes.control }]}>
      {errorMessage === null ? (
        <Notice
          tone="primary"
          icon="gps-off"
          title="No track."
          message="This trip ended before it had a GPS position."
        />
      ) : (
        <>
          <Notice icon="cloud-off" title="Couldn’t load the track." message={errorMessage} />
          <Button label="Try again" variant="outline" isCompact onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});
