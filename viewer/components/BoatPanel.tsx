import type { ReactElement } from 'react';

import { formatBearing, formatSpeed } from '../../domain/format/measurements';
import { preventLineBreaks } from '../../domain/format/text';
import { formatAge } from '../../domain/format/time';
import { isPositionStale } from '../../domain/nearby/nearby';
import type { FilteredFix } from '../../domain/position/position';
import type { ProfileNames } from '../../domain/user/user';
import { AppText } from '../../src/components/common/AppText';
import { Avatar } from '../../src/components/common/Avatar';
import { Badge } from '../../src/components/common/Badge';
import { Notice } from '../../src/components/common/Notice';
import { StatStrip } from '../../src/components/common/StatStrip';
import { CoordinatesRow } from './CoordinatesRow';
import { EmergencyAdvice } from './EmergencyAdvice';

interface BoatPanelProps {
  names: ProfileNames;
  position: FilteredFix;
  /** On the server's clock. */
  now: number;
  isReconnecting: boolean;
  refusalMessage: string | null;
}

export function BoatPanel({
  names: { displayName, boatName },
  position,
  now,
  isReconnecting,
  refusalMessage,
}: BoatPanelProps): ReactElement {
  const isStale = isPositionStale(position, now);
  const age = preventLineBreaks(formatAge(position.recordedAt, now));
  return (
    <section className="boat-panel" aria-label="Boat">
      <div className="boat-heading">
        {/* The page never receives the user id, so the name selects the colour. */}
        <Avatar userId={displayName} displayName={displayName} size={52} />
        <div className="text-column">
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <AppText variant="detail" color={isStale ? 'onWarningContainer' : 'textSecondary'}>
            {boatName === null ? `Updated ${age}` : `${boatName} · updated ${age}`}
          </AppText>
        </div>
        {!isStale && !isReconnecting && <Badge label="Live" tone="success" />}
      </div>
      {isReconnecting && (
        <Notice
          icon="cloud-off"
          tone="neutral"
          title="Reconnecting…"
          message={`${refusalMessage ?? 'Check your connection.'} This is the last position you received.`}
        />
      )}
      {isStale && !isReconnecting && (
        <Notice
          icon="schedule"
          title="No recent position."
          message="Their phone may have no signal, or Sternlight may be closed."
        />
      )}
      <StatStrip
        stats={[
          { label: isStale ? 'Last speed' : 'Speed', ...formatSpeed(position.speedMph) },
          { label: isStale ? 'Last heading' : 'Heading', ...formatBearing(position.headingDeg) },
        ]}
      />
      <CoordinatesRow coordinates={position} />
      {isStale && <EmergencyAdvice />}
    </section>
  );
}
