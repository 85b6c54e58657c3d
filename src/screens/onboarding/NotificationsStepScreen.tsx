import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/common';
import { OnboardingLayout } from '../../components/onboarding/OnboardingLayout';
import { PermissionActions } from '../../components/onboarding/PermissionActions';
import { RangeIllustration } from '../../components/onboarding/RangeIllustration';

export function NotificationsStepScreen(): ReactElement {
  return (
    <OnboardingLayout
      icon="notifications-active"
      title="Hear a call for help"
      subtitle="Alerts arrive while Sternlight is running."
      footer={<PermissionActions name="notifications" label="Allow notifications" />}
    >
      <RangeIllustration hasSos />
      <View>
        <ListRow icon="sos" title="SOS alerts" subtitle="From crew, or boaters within 5 miles." />
        <ListRow
          icon="thunderstorm"
          title="Weather and hazards"
          subtitle="One notice for each local warning."
        />
        <ListRow
          icon="schedule"
          title="Float plan reminders"
          subtitle="When you or your crew are due back."
        />
      </View>
    </OnboardingLayout>
  );
}
