import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectIsForeground } from '../../store/slices/deviceSlice';
import { selectHasMoreHistory, selectRemoteTrip } from '../../store/slices/tripsSlice';
import { loadTripHistory } from '../../store/thunks/tripThunks';

type HistoryRequest = 'automaticRefresh' | 'manualRefresh' | 'nextPage';

interface TripHistory {
  isRefreshing: boolean;
  errorMessage: string | null;
  refreshHistory: () => void;
  loadNextPage: () => void;
  retryRequest: () => void;
}

/** Loads pages of past trips into the store, and reloads the first when it may have changed. */
export function useTripHistory(): TripHistory {
  const dispatch = useAppDispatch();
  const canLoad = useAppSelector(state => selectIsForeground(state) && !selectIsOffline(state));
  const hasMoreHistory = useAppSelector(selectHasMoreHistory);
  const remoteTripId = useAppSelector(selectRemoteTrip)?.id;
  const [lastRequest, setLastRequest] = useState<HistoryRequest>('automaticRefresh');
  const { runAction, isPending, errorMessage } = useAsyncAction((request: HistoryRequest) => {
    setLastRequest(request);
    return dispatch(loadTripHistory(request === 'nextPage' ? 'next' : 'first'));
  });

  const refreshAutomatically = useEffectEvent(() => runAction('automaticRefresh'));
  useEffect(() => {
    if (canLoad) {
      void refreshAutomatically();
    }
  }, [canLoad, remoteTripId]);

  return {
    isRefreshing: isPending && lastRequest === 'manualRefresh',
    errorMessage,
    refreshHistory: () => runAction('manualRefresh'),
    loadNextPage() {
      if (canLoad && hasMoreHistory && !isPending && errorMessage === null) {
        void runAction('nextPage');
      }
    },
    retryRequest: () => runAction(lastRequest),
  };
}
