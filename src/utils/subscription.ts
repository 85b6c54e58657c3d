export type Unsubscribe = () => void;

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const intervalId = setInterval(callback, intervalMs);
  return () => clearInterval(intervalId);
}
