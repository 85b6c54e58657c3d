import type { ReactElement } from 'react';

import { getSosPosition, type SosAlert } from '../../../domain/sos/sosAlert';
import { useTheme } from '../../contexts/ThemeContext';
import { MapLine } from '../map';
import { useOwnFix } from '../map/useOwnFix';

interface SosBearingLineProps {
  alert: SosAlert;
}

/** The straight line from this boat to the sender, while this phone has a current fix. */
export function SosBearingLine({ alert }: SosBearingLineProps): ReactElement | null {
  const { colors } = useTheme();
  const { fix, isCurrent } = useOwnFix();
  const position = getSosPosition(alert);
  if (fix === null || !isCurrent || position === null) {
    return null;
  }
  return <MapLine coordinates={[fix, position]} color={colors.danger} isDashed />;
}
