import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import { formatPointCoordinates } from '../../../domain/floatPlans/summary';
import { formatCoordinates } from '../../../domain/format/coordinates';
import { Button, ListRow, Screen } from '../../components/common';
import { ROUTE_FIELDS } from '../../components/floatPlans/routeFields';
import { PositionPicker } from '../../components/map';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { useLookUpPlaceNameQuery } from '../../store/placeQueries';
import { selectIsOffline } from '../../store/slices/connectivitySlice';

/** Picks a position. It is named by its coordinates until the lookup answers, and while offline. */
export function PlaceMapScreen({ navigation, route }: RootScreenProps<'PlaceMap'>): ReactElement {
  const { field, nearbyPoint } = route.params;
  const { label, icon, tone } = ROUTE_FIELDS[field];
  const [coordinates, setCoordinates] = useState(nearbyPoint);
  const isOffline = useAppSelector(selectIsOffline);
  const { currentData: placeName, isFetching } = useLookUpPlaceNameQuery(
    coordinates === null || isOffline ? skipToken : coordinates,
  );
  const point = coordinates && {
    ...coordinates,
    name: placeName ?? formatCoordinates(coordinates),
  };
  const hint = isFetching ? 'Looking up the name…' : 'Move the map to place the pin';

  function selectPoint(): void {
    if (point !== null) {
      navigation.popTo('FloatPlanEditor', { pickedPlace: { field, point } }, { merge: true });
    }
  }

  return (
    <Screen
      title={label}
      isScrollable={false}
      footer={
        <>
          <ListRow
            icon={icon}
            tone={tone}
            title={point?.name ?? label}
            subtitle={(point && formatPointCoordinates(point)) ?? hint}
          />
          <Button
            label="Use this position"
            isLoading={isFetching}
            isDisabled={point === null}
            onPress={selectPoint}
          />
        </>
      }
    >
      <PositionPicker initialCoordinates={nearbyPoint} onChange={setCoordinates} />
    </Screen>
  );
}
