import type { ReactElement } from 'react';

import { Card, ListRow, Notice, Screen } from '../../components/common';
import { EmergencyCallButton } from '../../components/sos/EmergencyCallButton';
import { MaydayCard } from '../../components/sos/MaydayCard';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission, selectHasLocationPermission } from '../../store/slices/deviceSlice';

export function EmergencyGuidanceScreen({
  navigation,
}: RootScreenProps<'EmergencyGuidance'>): ReactElement {
  const dispatch = useAppDispatch();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  return (
    <Screen title="Emergency call" footer={<EmergencyCallButton />}>
      <Notice
        title="Life in danger?"
        message="Set your radio to VHF channel 16 and read this slowly. With no radio, call the emergency number."
      />
      <MaydayCard note={null} />
      <Card isList>
        {hasLocationPermission ? (
          <ListRow
            icon="sos"
            tone="danger"
            title="Send an SOS"
            subtitle="Alerts everyone on Sternlight within 5 miles"
            onPress={() => navigation.replace('SendSos')}
          />
        ) : (
          <ListRow
            icon="my-location"
            title="Turn on location"
            subtitle="For your position and the SOS button"
            onPress={() => dispatch(enablePermission('location'))}
          />
        )}
      </Card>
    </Screen>
  );
}
