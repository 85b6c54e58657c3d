import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { formatCount } from '../../../domain/format/text';
import { HOUR_MS } from '../../../domain/time';
import { Notice, Screen, screenContentStyle, SectionLabel } from '../../components/common';
import { ActiveTripCard } from '../../components/trips/ActiveTripCard';
import { TripCard } from '../../components/trips/TripCard';
import { TripListStatus } from '../../components/trips/TripListStatus';
import { TripSharingCard } from '../../components/trips/TripSharingCard';
import { useTripHistory } from '../../components/trips/useTripHistory';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveLocalTrip,
  selectDeletedTripIds,
  selectPastTrips,
} from '../../store/slices/tripsSlice';
import { spacing } from '../../theme';

export function TripsScreen(): ReactElement {
  const now = useNow(HOUR_MS);
  const trips = useAppSelector(selectPastTrips);
  const activeTrip = useAppSelector(selectActiveLocalTrip);
  const pendingDeletionCount = useAppSelector(selectDeletedTripIds).length;
  const history = useTripHistory();

  return (
    <Screen title="Trips" isTab isScrollable={false}>
      <FlatList
        data={trips}
        renderItem={({ item }) => <TripCard trip={item} now={now} />}
        refreshing={history.isRefreshing}
        onRefresh={history.refreshHistory}
        onEndReached={history.loadNextPage}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {activeTrip && <ActiveTripCard localTrip={activeTrip} />}
            <TripSharingCard />
            {pendingDeletionCount > 0 && (
              <Notice
                icon="delete-outline"
                message={`Waiting to remove ${formatCount(pendingDeletionCount, 'deleted trip')} from your account.`}
              />
            )}
            {trips.length > 0 && <SectionLabel>Past trips</SectionLabel>}
          </>
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <TripListStatus
            isEmpty={trips.length === 0}
            errorMessage={history.errorMessage}
            onRetry={history.retryRequest}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { flexGrow: 1 },
});
