import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { AppText, Icon, ListRow, Notice } from '../common';

const NOAA_AGREEMENT_URL = 'https://www.charts.noaa.gov/ENCs/ENC_Agreement.shtml';

export function SafetyNoticeContent(): ReactElement {
  const openLink = useOpenLink();
  return (
    <>
      <AppText variant="subheading">
        Sternlight does not replace safety equipment, marine radio, official rescue services or
        professional navigation gear.
      </AppText>
      <Notice
        tone="danger"
        icon="emergency"
        title="In a life-threatening emergency,"
        message="call the coast guard on VHF channel 16 or the emergency number."
      />
      <View>
        <ListRow
          icon="cell-tower"
          title="An SOS needs a signal"
          subtitle="It reaches boaters who have Sternlight running. It does not alert the coast guard."
        />
        <ListRow
          icon="map"
          title="Charts are not for navigation"
          subtitle="They derive from NOAA data. Read NOAA’s User Agreement."
          trailing={<Icon name="open-in-new" size={20} color="primary" />}
          onPress={() => openLink(NOAA_AGREEMENT_URL)}
        />
      </View>
    </>
  );
}
