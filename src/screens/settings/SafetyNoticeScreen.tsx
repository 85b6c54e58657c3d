import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { AppText, Card, Screen } from '../../components/common';
import { SafetyNoticeContent } from '../../components/onboarding/SafetyNoticeContent';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/sessionSlice';

export function SafetyNoticeScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  return (
    <Screen title="Safety notice">
      <Card>
        <SafetyNoticeContent />
      </Card>
      {user && (
        <AppText variant="detail" color="textSecondary" isCentered>
          You accepted this on {format(user.safetyAckAt, 'MMMM d, yyyy')}.
        </AppText>
      )}
    </Screen>
  );
}
