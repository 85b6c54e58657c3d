import type { ReactElement } from 'react';

import { BrandScreen, Button, EmptyState, LoadingState } from '../../components/common';
import { EmergencyCallButton } from '../../components/sos/EmergencyCallButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { signOutUser } from '../../store/thunks/sessionThunks';

export function ProfileLoadingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <BrandScreen title="Sternlight" subtitle="See your crew. Be seen.">
      {isOffline ? (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="Can’t load your profile"
          message="Sternlight keeps trying while you find a signal. In an emergency, use VHF 16 or call for help."
        >
          <EmergencyCallButton />
          <Button label="Sign out" variant="text" onPress={() => dispatch(signOutUser())} />
        </EmptyState>
      ) : (
        <LoadingState message="Loading your profile…" />
      )}
    </BrandScreen>
  );
}
