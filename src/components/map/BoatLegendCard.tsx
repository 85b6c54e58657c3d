import type { ReactElement } from 'react';

import { CrewBoatSymbol } from '../boats/CrewBoatSymbol';
import { NearbyBoatSymbol } from '../boats/NearbyBoatSymbol';
import { LegendRow } from '../chart/LegendRow';
import { Card } from '../common';
import { OwnBoatSymbol } from './OwnBoatSymbol';

const CREW_SAMPLE = { displayName: 'A B', detail: '', headingDeg: null, isStale: false };

interface BoatLegendCardProps {
  waterColor: string;
}

export function BoatLegendCard({ waterColor }: BoatLegendCardProps): ReactElement {
  return (
    <Card isList>
      <LegendRow title="You" subtitle="The bow points along your course." waterColor={waterColor}>
        <OwnBoatSymbol size={44} headingDeg={45} />
      </LegendRow>
      <LegendRow title="Crew" subtitle="Shown at any distance." waterColor={waterColor}>
        <CrewBoatSymbol userId="" content={CREW_SAMPLE} />
      </LegendRow>
      <LegendRow
        title="Nearby boater"
        subtitle="A gray marker is an old position."
        waterColor={waterColor}
      >
        <NearbyBoatSymbol content={{ headingDeg: 45, isStale: false }} />
      </LegendRow>
    </Card>
  );
}
