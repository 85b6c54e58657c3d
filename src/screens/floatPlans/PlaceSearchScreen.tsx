import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { roundCoordinates } from '../../../domain/geo/roundCoordinates';
import { isPositionStale } from '../../../domain/nearby/nearby';
import { PLACE_NAME_MAX_LENGTH, type NamedPoint } from '../../../domain/places/place';
import { Button, IconButton, Screen, TextField } from '../../components/common';
import { ROUTE_FIELDS } from '../../components/floatPlans/routeFields';
import { CurrentPositionCard } from '../../components/places/CurrentPositionCard';
import { PlaceResults } from '../../components/places/PlaceResults';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/slices/boatsSlice';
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
  const ownFix = useAppSelector(selectOwnFix);
  // Read once, so that each new fix does not repeat the name lookup.
  const [currentFix] = useState(() =>
    ownFix !== null && !isPositionStale(ownFix, Date.now()) ? ownFix : null,
  );

  function selectPlace({ name, lat, lon }: NamedPoint): void {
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
      {field === 'departure' && query === '' && currentFix !== null && (
        <CurrentPositionCard coordinates={currentFix} onSelect={selectPlace} />
      )}
      <PlaceResults
        query={query.trim()}
        near={origin && roundCoordinates(origin, ORIGIN_DECIMAL_PLACES)}
        onSelectPlace={selectPlace}
        onSelectCoordinates={openMap}
      />
    </Screen>
  );
}
