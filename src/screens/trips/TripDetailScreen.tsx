import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '../../../domain/format/text';
import { HOUR_MS } from '../../../domain/time';
import { splitSegments, type TrackPoint } from '../../../domain/trips/track';
import { formatTripPeriod, getTripTitle } from '../../../domain/trips/tripText';
import { AppText, IconButton, SheetPanel } from '../../components/common';
import { QueuedTripBadge } from '../../components/trips/QueuedTripBadge';
import { SpeedGraph } from '../../components/trips/SpeedGraph';
import { TrackMap } from '../../components/trips/TrackMap';
import { TrackStatus } from '../../components/trips/TrackStatus';
import { TripActions } from '../../components/trips/TripActions';
import { TripStats } from '../../components/trips/TripStats';
import { useTheme } from '../../contexts/ThemeContext';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHistory } from '../../store/slices/tripsSlice';
import { assignTripTitle } from '../../store/thunks/tripThunks';
import { useTrackQuery } from '../../store/tripQueries';
import { radii, spacing } from '../../theme';

const NO_POINTS: TrackPoint[] = [];
const GRAPH_HEIGHT_RATIO = 0.1;

export function TripDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TripDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const now = useNow(HOUR_MS);
  const { id, userId } = route.params.trip;
  const uploadedTrip = useAppSelector(state =>
    selectHistory(state).find(trip => trip.id === id && trip.state === 'ended'),
  );
  const trip = uploadedTrip ?? route.params.trip;
  const { data: points = NO_POINTS, error, isFetching, refetch } = useTrackQuery({ id, userId });
  const gapCount = splitSegments(points).length - 1;

  useEffect(() => {
    if (uploadedTrip) {
      void dispatch(assignTripTitle(uploadedTrip, points));
    }
  }, [dispatch, uploadedTrip, points]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.map}>
        {points.length > 0 ? (
          <TrackMap points={points} />
        ) : (
          <TrackStatus
            isLoading={isFetching}
            errorMessage={error?.message ?? null}
            onRetry={refetch}
          />
        )}
      </View>
      <IconButton
        icon="arrow-back"
        label="Back"
        isFloating
        onPress={navigation.goBack}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
      <SheetPanel footer={<TripActions trip={trip} points={points} />} style={styles.sheet}>
        <View>
          <AppText role="heading" variant="heading">
            {getTripTitle(trip)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {formatTripPeriod(trip, now)}
            {gapCount > 0 && ` · ${formatCount(gapCount, 'gap')}`}
          </AppText>
          <QueuedTripBadge tripId={id} />
        </View>
        <TripStats trip={trip} now={now} />
        {points.length > 1 && (
          <SpeedGraph points={points} height={windowHeight * GRAPH_HEIGHT_RATIO} />
        )}
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  map: { flex: 1, marginBottom: -radii.sheet },
  backButton: { position: 'absolute', left: spacing.md },
  sheet: { maxHeight: '62%' },
});
