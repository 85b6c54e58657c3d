import type { SubscriptionOffer } from '../../services/billing';

/** Examples: `$4.99 a month`, `$24.99 every 6 months`. */
export function formatOffer({ priceText, period: { unit, count } }: SubscriptionOffer): string {
  return count === 1 ? `${priceText} a ${unit}` : `${priceText} every ${count} ${unit}s`;
}
