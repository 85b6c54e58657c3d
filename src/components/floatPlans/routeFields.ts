import type { Tone } from '../../theme';
import type { IconName } from '../common';

export type RouteField = 'departure' | 'destination';

export const ROUTE_FIELDS: Record<RouteField, { label: string; icon: IconName; tone: Tone }> = {
  departure: { label: 'Departure', icon: 'anchor', tone: 'success' },
  destination: { label: 'Destination', icon: 'flag', tone: 'primary' },
};
