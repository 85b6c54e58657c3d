import type { Subscription } from '../../domain/billing/subscription';
import { DAY_MS } from '../../domain/time';
import { NOW } from './builders';

export const PERIOD_END = NOW + 30 * DAY_MS;

export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return { store: 'appStore', state: 'renewing', periodEndsAt: PERIOD_END, ...overrides };
}
