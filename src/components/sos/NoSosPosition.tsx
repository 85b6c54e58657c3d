import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { AppText, IconTile } from '../common';

/** Replaces the map of an incoming SOS. It fits in less height than an `EmptyState`. */
export function NoSosPosition(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <IconTile icon="location-searching" tone="warning" size={sizes.control} />
      <AppText variant="subheading" isCentered>
        Their phone hasn’t sent a position
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
