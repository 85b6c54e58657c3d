import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/common';
import { OnboardingLayout } from '../../components/onboarding/OnboardingLayout';
import { PermissionActions } from '../../components/onboarding/PermissionActions';
import { RangeIllustration } from '../../components/onboarding/RangeIllustration';

export function LocationStepScreen(): ReactElement {
  return (
    <OnboardingLayout
      icon="my-location"
      title="Get on the chart"
      subtitle="Sternlight uses your location while it’s open."
      footer={<PermissionActions name="location" label="Allow location" />}
    >
      <RangeIllustration />
      <View>
        <ListRow
          icon="sos"
          title="Be found in an emergency"
          subtitle="Your SOS carries your position to boaters within 5 miles."
        />
        <ListRow
          icon="sailing"
          title="See who’s around"
          subtitle="Nearby boats, weather and hazards depend on where you are."
        />
        <ListRow
          icon="lock"
          title="You choose who sees you"
          subtitle="Stay visible, show only your crew, or hide at any time."
        />
      </View>
    </OnboardingLayout>
  );
}
