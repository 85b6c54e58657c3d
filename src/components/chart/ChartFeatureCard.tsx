import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLatitude, formatLongitude } from '../../../domain/format/coordinates';
import { formatRelativePosition } from '../../../domain/format/measurements';
import { preventLineBreaks } from '../../../domain/format/text';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle, type SelectableFeature } from '../../store/slices/mapSlice';
import { radii, sizes, spacing } from '../../theme';
import { AppText, SheetPanel } from '../common';
import { CardCloseButton } from '../map/CardCloseButton';
import { useOwnFix } from '../map/useOwnFix';
import { formatChartCredit } from './chartCredit';
import { ChartSymbol } from './ChartSymbol';
import { formatFeatureName, formatFeatureType, listFeatureFacts } from './featureText';
import { useChartMetadata } from './useChartArchive';
import { useChartPalette } from './useChartPalette';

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
  const palette = useChartPalette(useAppSelector(selectMapStyle));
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
      <View style={styles.header}>
        <View style={[styles.symbol, { backgroundColor: palette.water }]}>
          <ChartSymbol feature={feature} size={34} palette={palette} />
        </View>
        <View style={styles.fill}>
          <AppText role="heading" variant="heading">
            {formatFeatureName(feature)}
          </AppText>
          {feature.name !== null && (
            <AppText variant="detail" color="textSecondary">
              {formatFeatureType(feature)}
            </AppText>
          )}
        </View>
        <CardCloseButton onPress={onClose} />
      </View>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbol: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  facts: { gap: spacing.xs },
  fact: { flexDirection: 'row', gap: spacing.sm },
  factLabel: { minWidth: '26%' },
  fill: { flex: 1 },
});
