import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { TripMode } from '../../../domain/trips/trip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { startTrip } from '../../store/thunks/tripThunks';
import { Badge, BottomSheet, Button, ErrorNotice, ListRow, Notice, SwitchRow } from '../common';
import { TripModeNotice } from './TripModeNotice';

const TITLE = 'Start a trip';
const BACKGROUND_ROW = {
  icon: 'route',
  title: 'Background tracking',
  subtitle: 'Records with the screen off',
} as const;

interface StartTripSheetProps {
  onClose: () => void;
}

export function StartTripSheet({ onClose }: StartTripSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const [isBackgroundOn, setIsBackgroundOn] = useState(true);
  const mode: TripMode = hasPlus && isBackgroundOn ? 'background' : 'foreground';
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await dispatch(startTrip(mode));
    onClose();
  });

  if (!hasLocationPermission) {
    return (
      <BottomSheet title={TITLE} onClose={onClose}>
        <Notice icon="location-off" message="Sternlight needs your location to record a trip." />
        <Button label="Turn on location" onPress={() => dispatch(enablePermission('location'))} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={TITLE}
      onClose={onClose}
      footer={
        <Button
          label="Start recording"
          icon="play-arrow"
          isLoading={isPending}
          onPress={runAction}
        />
      }
    >
      {hasPlus ? (
        <SwitchRow {...BACKGROUND_ROW} isOn={isBackgroundOn} onChange={setIsBackgroundOn} />
      ) : (
        <ListRow
          {...BACKGROUND_ROW}
          trailing={<Badge label="Plus" />}
          onPress={() => navigation.navigate('Upgrade', { feature: 'backgroundTracking' })}
        />
      )}
      <TripModeNotice mode={mode} />
      <ErrorNotice message={errorMessage} />
    </BottomSheet>
  );
}
