import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { COURSE_VECTOR_MINUTES } from '../../../domain/nearby/courseVector';
import { formatChartCredit, SEAMARK_CREDIT } from '../../components/chart/chartCredit';
import { DepthScale } from '../../components/chart/DepthScale';
import { LegendCard } from '../../components/chart/LegendCard';
import { AID_ENTRIES, HAZARD_ENTRIES, TRAFFIC_ENTRIES } from '../../components/chart/legendEntries';
import { useChartMetadata } from '../../components/chart/useChartArchive';
import { useChartPalette } from '../../components/chart/useChartPalette';
import { AppText, Button, Card, Notice, Screen, SectionLabel } from '../../components/common';
import { BoatLegendCard } from '../../components/map/BoatLegendCard';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle } from '../../store/slices/mapSlice';

export function MapLegendScreen(): ReactElement {
  const navigation = useNavigation();
  const palette = useChartPalette(useAppSelector(selectMapStyle));
  const metadata = useChartMetadata();

  return (
    <Screen title="Legend">
      <SectionLabel>Boats</SectionLabel>
      <BoatLegendCard waterColor={palette.water} />
      <SectionLabel>Depth in feet</SectionLabel>
      <Card>
        {palette.depthBands && (
          <DepthScale dryingColor={palette.drying} bandColors={palette.depthBands} />
        )}
        <AppText variant="detail" color="textSecondary">
          Numbers on the water are depths at low water, rounded down. An underlined number is ground
          that dries. Zoom in to see more.
        </AppText>
      </Card>
      <SectionLabel>Buoys and markers</SectionLabel>
      <LegendCard entries={AID_ENTRIES} palette={palette} />
      <Notice
        icon="flare"
        tone="primary"
        title="Fl R 4s flashes red every 4 seconds."
        message="G is green, Y is yellow and no letter is white. Q is a quick flash, F is steady, Iso is equally on and off, and Oc is mostly on."
      />
      <SectionLabel>Hazards</SectionLabel>
      <LegendCard entries={HAZARD_ENTRIES} palette={palette} />
      <SectionLabel>Marine traffic</SectionLabel>
      <LegendCard entries={TRAFFIC_ENTRIES} palette={palette} />
      <Notice
        icon="directions-boat"
        title="There is no AIS feed."
        message={`The map shows only boats that use Sternlight, each with a line for its next ${COURSE_VECTOR_MINUTES} minutes. Keep a lookout for ships.`}
      />
      <SectionLabel>Weather</SectionLabel>
      <Card>
        <AppText variant="detail" color="textSecondary">
          Outlined areas have a weather alert. Stations show wind and waves, with an arrow that
          points the way the wind blows.
        </AppText>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {`${formatChartCredit(metadata)} Seamark tiles ${SEAMARK_CREDIT}.`}
      </AppText>
      <Button
        label="Data credits"
        variant="outline"
        onPress={() => navigation.navigate('DataCredits')}
      />
    </Screen>
  );
}
