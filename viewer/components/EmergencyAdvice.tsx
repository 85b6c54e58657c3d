import type { ReactElement } from 'react';

import { AppText } from '../../src/components/common/AppText';

export function EmergencyAdvice(): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      If you think someone is in danger, call the coast guard or your emergency number.
    </AppText>
  );
}
