import type { ReactElement } from 'react';

import { AppText } from '../../src/components/common/AppText';

export function EmergencyAdvice(): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      In an emergency, call the coast guard or your emergency number.
    </AppText>
  );
}
