import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ChartPalette } from '../../theme/chartColors';
import { Card } from '../common';
import { ChartSymbol } from './ChartSymbol';
import type { LegendEntry } from './legendEntries';
import { LegendRow } from './LegendRow';
import { LINE_STYLES } from './lineStyles';

const SAMPLE_SIZE = 30;

interface LegendCardProps {
  entries: LegendEntry[];
  palette: ChartPalette;
}

export function LegendCard({ entries, palette }: LegendCardProps): ReactElement {
  return (
    <Card isList>
      {entries.map(({ title, subtitle, sample }) => (
        <LegendRow key={title} title={title} subtitle={subtitle} waterColor={palette.water}>
          {typeof sample === 'string' ? (
            <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
              <Path
                d="M2 24L28 6"
                stroke={palette[LINE_STYLES[sample].color]}
                strokeWidth={LINE_STYLES[sample].width}
                strokeDasharray={LINE_STYLES[sample].isDashed ? '7 5' : undefined}
              />
            </Svg>
          ) : (
            <ChartSymbol feature={sample} size={SAMPLE_SIZE} palette={palette} />
          )}
        </LegendRow>
      ))}
    </Card>
  );
}
