import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLatitude, formatLongitude } from '../../../domain/format/coordinates';
import { formatRelativePosition } from '../../../domain/format/measurements';
import { preventLineBreaks } from '../../../domain/format/text';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { SelectableFeature } from '../../store/slices/mapSlice';
import { sizes, spacing } from '../../theme';
import { AppText, SheetPanel } from '../common';
import { MapCardHeader } from '../map/MapCardHeader';
import { useOwnFix } from '../map/useOwnFix';
import { formatChartCredit } from './chartCredit';
import { ChartSymbolTile } from './ChartSymbolTile';
import { formatFeatureName, formatFeatureType, listFeatureFacts } from './featureText';
import { useChartMetadata } from './useChartArchive';

interface ChartFeatureCardProps {
  feature: SelectableFeature;
  coordinates: Coordinates;
  onClose: () => void;
}

export function ChartFeatureCard({
  feature,
  coordinates,
  onClose,
}: ChartFeatureCardProps): ReactElement {
  const metadata = useChartMetadata();
  const { fix, isCurrent } = useOwnFix();
  const positionParts = [formatLatitude(coordinates.lat), formatLongitude(coordinates.lon)];
  const facts = compact([
    ...listFeatureFacts(feature),
    fix && isCurrent && { label: 'From you', value: formatRelativePosition(fix, coordinates) },
    { label: 'Position', value: positionParts.map(preventLineBreaks).join(', ') },
  ]);

  return (
    <SheetPanel hasBottomInset={false} onClose={onClose}>
      <MapCardHeader
        leading={<ChartSymbolTile feature={feature} size={sizes.control} />}
        title={formatFeatureName(feature)}
        subtitle={feature.name === null ? undefined : formatFeatureType(feature)}
        onClose={onClose}
      />
      {feature.kind !== 'aid' && feature.description !== null && (
        <AppText>{feature.description}</AppText>
      )}
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText color="textSecondary" style={styles.factLabel}>
              {label}
            </AppText>
            <AppText variant="subheading" style={styles.fill}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      {metadata && (
        <AppText variant="caption" color="textSecondary">
          {formatChartCredit(metadata)}
        </AppText>
      )}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.sm },
  factLabel: { minWidth: '26%' },
  fill: { flex: 1 },
});
