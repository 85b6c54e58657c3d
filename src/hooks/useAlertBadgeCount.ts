export function useAlertBadgeCount(): number {
  return 0;
}
