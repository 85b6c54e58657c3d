import { formatRelativePosition } from '../../../domain/format/measurements';
import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { useOwnFix } from '../map/useOwnFix';

/** Example: `2.2 mi SW`. Null unless the alert has a position and this phone a current fix. */
export function useRelativeSosPosition(alert: SosAlert): string | null {
  const { fix, isCurrent } = useOwnFix();
  const position = getSosPosition(alert);
  return fix && isCurrent && position ? formatRelativePosition(fix, position) : null;
}
