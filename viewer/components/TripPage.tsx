import type { ReactElement } from 'react';

import { getFirstName } from '../../domain/format/text';
import { formatTimeLeft } from '../../domain/shareLinks/shareLink';
import { AppText } from '../../src/components/common/AppText';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Logo } from '../../src/components/common/Logo';
import { useNow } from '../../src/hooks/useNow';
import { BoatMarker } from '../map/BoatMarker';
import { MapView } from '../map/MapView';
import { TripLayers } from '../map/TripLayers';
import type { ActiveLinkState } from '../pollLink';
import { BoatPanel } from './BoatPanel';
import { EndedPage } from './EndedPage';
import { MessagePage } from './MessagePage';
import { UnreachablePage } from './UnreachablePage';

interface TripPageProps {
  state: ActiveLinkState;
}

export function TripPage({
  state: { status, trip, clockOffsetMs, refusalMessage },
}: TripPageProps): ReactElement {
  const now = Math.max(trip.serverTime, useNow() + clockOffsetMs);
  const { displayName, position, tracks, expiresAt } = trip;

  // The position leaves the page at expiry even while the server is unreachable.
  if (now >= expiresAt) {
    return <EndedPage />;
  }
  if (position === null) {
    return status === 'reconnecting' ? (
      <UnreachablePage refusalMessage={refusalMessage} />
    ) : (
      <MessagePage>
        <EmptyState
          icon="sailing"
          title={`Waiting for ${getFirstName(displayName)}’s position`}
          message={`${displayName} shared a trip with you. The map appears here as soon as their phone sends a position.`}
        />
      </MessagePage>
    );
  }
  return (
    <div className="trip-page">
      <header className="trip-header">
        <Logo size={30} />
        <AppText variant="heading" color="onBrand">
          Sternlight
        </AppText>
        <div className="time-left">
          <AppText variant="label" color="onBrandSecondary">
            {`Link: ${formatTimeLeft(expiresAt, now)}`}
          </AppText>
        </div>
      </header>
      <BoatPanel
        names={trip}
        position={position}
        now={now}
        isReconnecting={status === 'reconnecting'}
        refusalMessage={refusalMessage}
      />
      <MapView initialCenter={position}>
        <TripLayers position={position} tracks={tracks} />
        <BoatMarker displayName={displayName} position={position} now={now} />
      </MapView>
    </div>
  );
}
