import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { roundCoordinates } from '../../../domain/geo/roundCoordinates';
import { PLACE_NAME_MAX_LENGTH, type Place } from '../../../domain/places/place';
import { Button, IconButton, Screen, TextField } from '../../components/common';
import { ROUTE_FIELDS } from '../../components/floatPlans/routeFields';
import { PlaceResults } from '../../components/places/PlaceResults';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectLatestFix } from '../../store/slices/locationSlice';

/** About 1 km, so that each new fix does not repeat the search. */
const ORIGIN_DECIMAL_PLACES = 2;

export function PlaceSearchScreen({
  navigation,
  route,
}: RootScreenProps<'PlaceSearch'>): ReactElement {
  const { field, nearbyPoint } = route.params;
  const [query, setQuery] = useState('');
  const origin = useAppSelector(state => nearbyPoint ?? selectLatestFix(state));

  function selectPlace({ name, lat, lon }: Place): void {
    navigation.popTo(
      'FloatPlanEditor',
      { pickedPlace: { field, point: { name, lat, lon } } },
      { merge: true },
    );
  }

  function openMap(coordinates: Coordinates | null): void {
    Keyboard.dismiss();
    navigation.navigate('PlaceMap', { field, nearbyPoint: coordinates });
  }

  return (
    <Screen title={ROUTE_FIELDS[field].label}>
      <TextField
        label="Place or coordinates"
        isLabelHidden
        placeholder="Place or coordinates"
        value={query}
        onChangeText={setQuery}
        maxLength={PLACE_NAME_MAX_LENGTH}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          query !== '' && (
            <IconButton
              icon="close"
              color="textSecondary"
              label="Clear"
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <Button
        label="Pick on the map"
        icon="map"
        variant="tonal"
        isCompact
        onPress={() => openMap(origin)}
      />
      <PlaceResults
        query={query.trim()}
        near={origin && roundCoordinates(origin, ORIGIN_DECIMAL_PLACES)}
        onSelectPlace={selectPlace}
        onSelectCoordinates={openMap}
      />
    </Screen>
  );
}
