import type { ReactElement } from 'react';

import type { ChartPlaceKind } from '../../../domain/charts/chartFeatures';
import { formatRelativePosition } from '../../../domain/format/measurements';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Place } from '../../../domain/places/place';
import { AppText, ListRow, type IconName } from '../common';

const KIND_ICONS: Record<ChartPlaceKind, IconName> = {
  marina: 'anchor',
  bay: 'waves',
  cove: 'waves',
  channel: 'waves',
  water: 'waves',
  island: 'landscape',
  point: 'landscape',
  land: 'landscape',
  town: 'location-city',
};

interface PlaceRowProps {
  place: Place;
  /** The user's position, when it is known. */
  origin: Coordinates | null;
  onPress: () => void;
}

export function PlaceRow({ place, origin, onPress }: PlaceRowProps): ReactElement {
  return (
    <ListRow
      icon={KIND_ICONS[place.kind]}
      title={place.name}
      subtitle={place.region}
      onPress={onPress}
      trailing={
        origin && (
          <AppText variant="caption" color="textSecondary">
            {formatRelativePosition(origin, place)}
          </AppText>
        )
      }
    />
  );
}
