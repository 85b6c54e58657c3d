import type { ReactElement } from 'react';

import type { FallbackReason } from '../../../domain/trips/localTrip';
import type { TripMode } from '../../../domain/trips/trip';
import { describeForegroundTrip } from '../../../domain/trips/tripText';
import { Notice } from '../common';

interface TripModeNoticeProps {
  mode: TripMode;
  fallbackReason?: FallbackReason | null;
}

/** Its background text is also the disclosure that must precede the system's permission prompt. */
export function TripModeNotice({ mode, fallbackReason = null }: TripModeNoticeProps): ReactElement {
  return mode === 'background' ? (
    <Notice
      tone="primary"
      icon="my-location"
      message="Sternlight uses your location in the background, even with the screen off, to record this trip and update your position until you end it."
    />
  ) : (
    <Notice
      tone={fallbackReason === null ? 'neutral' : 'warning'}
      icon="pause-circle-outline"
      message={`${describeForegroundTrip(fallbackReason)} The screen stays on while you record.`}
    />
  );
}
