import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, spacing } from '../../theme';
import type { ChartPalette } from '../../theme/chartColors';
import { Card, ListRow } from '../common';
import { ChartSymbol } from './ChartSymbol';
import type { LegendEntry } from './legendEntries';
import { LINE_STYLES } from './lineStyles';

const SAMPLE_SIZE = 28;

interface LegendCardProps {
  entries: LegendEntry[];
  palette: ChartPalette;
}

export function LegendCard({ entries, palette }: LegendCardProps): ReactElement {
  return (
    <Card isList>
      {entries.map(({ title, subtitle, sample }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={
            <View style={[styles.sample, { backgroundColor: palette.water }]}>
              {typeof sample === 'string' ? (
                <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
                  <Path
                    d="M1 24L27 4"
                    stroke={palette[LINE_STYLES[sample].color]}
                    strokeWidth={LINE_STYLES[sample].width}
                    strokeDasharray={LINE_STYLES[sample].isDashed ? '7 5' : undefined}
                  />
                </Svg>
              ) : (
                <ChartSymbol feature={sample} size={SAMPLE_SIZE} palette={palette} />
              )}
            </View>
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { padding: spacing.sm, borderRadius: radii.control },
});
