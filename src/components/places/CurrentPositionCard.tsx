import type { ReactElement } from 'react';

import { formatCoordinates } from '../../../domain/format/coordinates';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { NamedPoint } from '../../../domain/places/place';
import { useAppSelector } from '../../store/hooks';
import { useLookUpPlaceNameQuery } from '../../store/placeQueries';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { Card, ListRow } from '../common';

interface CurrentPositionCardProps {
  coordinates: Coordinates;
  onSelect: (point: NamedPoint) => void;
}

/** Offers the user's position, named by its coordinates when the lookup is unavailable. */
export function CurrentPositionCard({
  coordinates: { lat, lon },
  onSelect,
}: CurrentPositionCardProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const { data: name = formatCoordinates({ lat, lon }), isFetching } = useLookUpPlaceNameQuery(
    { lat, lon },
    { skip: isOffline },
  );
  return (
    <Card isList>
      <ListRow
        icon="my-location"
        title="Where I am now"
        subtitle={isFetching ? 'Looking up the name…' : name}
        onPress={isFetching ? undefined : () => onSelect({ name, lat, lon })}
      />
    </Card>
  );
}
