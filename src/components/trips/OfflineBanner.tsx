import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '../../../domain/format/text';
import { describeClockError } from '../../../domain/position/clock';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectClockErrorMs, selectIsLocationUnavailable } from '../../store/slices/locationSlice';
import { selectIsStorageFailing, selectQueuedPointCount } from '../../store/slices/tripsSlice';
import { spacing } from '../../theme';
import { BannerRow } from './BannerRow';

/** The bar above every screen that says why data is not reaching the server. */
export function OfflineBanner(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const queuedPointCount = useAppSelector(selectQueuedPointCount);
  const clockErrorMs = useAppSelector(selectClockErrorMs);
  const isStorageFailing = useAppSelector(selectIsStorageFailing);
  const isLocationUnavailable = useAppSelector(selectIsLocationUnavailable);
  if (!isOffline && !isLocationUnavailable && clockErrorMs === null && !isStorageFailing) {
    return null;
  }

  return (
    <View
      role="status"
      style={[
        styles.banner,
        { backgroundColor: colors.warningContainer, paddingTop: insets.top + spacing.sm },
      ]}
    >
      {isOffline && (
        <BannerRow
          icon="cloud-off"
          title="Offline."
          message={
            queuedPointCount > 0
              ? `${formatCount(queuedPointCount, 'trip point')} waiting to upload.`
              : 'Showing last known positions.'
          }
        />
      )}
      {isLocationUnavailable && (
        <BannerRow
          icon="location-off"
          title="No GPS position."
          message="Check that Location is on."
        />
      )}
      {clockErrorMs !== null && (
        <BannerRow
          icon="schedule"
          title={describeClockError(clockErrorMs)}
          message="Others may not see you. Set the date and time to automatic."
        />
      )}
      {isStorageFailing && (
        <BannerRow
          icon="sd-card-alert"
          title="Can’t save to this phone."
          message="Free up space, and keep the app open until everything has uploaded."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
