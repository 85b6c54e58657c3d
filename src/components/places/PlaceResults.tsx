import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { parseCoordinates } from '../../../domain/places/parseCoordinates';
import { PLACE_QUERY_MIN_LENGTH, type Place } from '../../../domain/places/place';
import { formatCoordinates } from '../../../domain/format/coordinates';
import { useAppSelector } from '../../store/hooks';
import { useSearchPlacesQuery } from '../../store/placeQueries';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectLatestFix } from '../../store/slices/locationSlice';
import {
  AppText,
  Button,
  Card,
  CardList,
  EmptyState,
  ListRow,
  LoadingState,
  Notice,
} from '../common';
import { PlaceRow } from './PlaceRow';

const DEBOUNCE_MS = 300;
const ALTERNATIVES_MESSAGE = 'You can still pick on the map or type coordinates.';

interface PlaceResultsProps {
  query: string;
  /** Places close to this position rank first. A change repeats the search. */
  near: Coordinates | null;
  onSelectPlace: (place: Place) => void;
  onSelectCoordinates: (coordinates: Coordinates) => void;
}

/** The places that match `query`. Typed coordinates are parsed on the phone and need no signal. */
export function PlaceResults({
  query,
  near,
  onSelectPlace,
  onSelectCoordinates,
}: PlaceResultsProps): ReactElement {
  const latestFix = useAppSelector(selectLatestFix);
  const isOffline = useAppSelector(selectIsOffline);
  const parsed = parseCoordinates(query);
  const isName = parsed.type === 'notCoordinates' && query.length >= PLACE_QUERY_MIN_LENGTH;
  const [debouncedName] = useDebounce(isName ? query : null, DEBOUNCE_MS);
  const {
    data: places = [],
    isFetching,
    error,
    refetch,
  } = useSearchPlacesQuery(debouncedName === null ? skipToken : { query: debouncedName, near });
  const isSearching = isFetching || debouncedName !== query;
  const hasResults = debouncedName !== null && error === undefined && places.length > 0;

  if (parsed.type === 'valid') {
    return (
      <Card isList>
        <ListRow
          icon="my-location"
          title={formatCoordinates(parsed.coordinates)}
          subtitle="Check it on the map"
          onPress={() => onSelectCoordinates(parsed.coordinates)}
        />
      </Card>
    );
  }
  if (parsed.type === 'invalid') {
    return <Notice tone="neutral" icon="my-location" message={parsed.message} />;
  }
  if (!isName) {
    return (
      <EmptyState
        icon="travel-explore"
        title="Find a place"
        message="Search for a marina, bay, island or town, or type coordinates."
      />
    );
  }
  if (hasResults) {
    return (
      <>
        <CardList>
          {places.map(place => (
            <PlaceRow
              key={`${place.name}:${place.kind}:${place.lat}:${place.lon}`}
              place={place}
              origin={latestFix}
              onPress={() => onSelectPlace(place)}
            />
          ))}
        </CardList>
        <AppText variant="caption" color="textSecondary" isCentered>
          Names from NOAA charts and GeoNames (CC BY 4.0)
        </AppText>
      </>
    );
  }
  if (isSearching) {
    return <LoadingState message="Searching…" />;
  }
  if (error !== undefined) {
    return (
      <EmptyState
        icon={isOffline ? 'cloud-off' : 'error-outline'}
        tone="warning"
        title={isOffline ? 'Search needs a signal' : 'Can’t search right now'}
        message={isOffline ? ALTERNATIVES_MESSAGE : `${error.message} ${ALTERNATIVES_MESSAGE}`}
      >
        <Button label="Try again" variant="tonal" onPress={refetch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title="No places found"
      message="Try fewer words or a nearby town, or pick on the map."
    />
  );
}
