import { compact, upperFirst } from 'es-toolkit';

import type { ChartPointFeature } from '../../../domain/charts/chartFeatures';
import type { SelectableFeature } from '../../store/slices/mapSlice';

interface FeatureFact {
  label: string;
  value: string;
}

const TYPE_NAMES = {
  wreck: 'Wreck',
  rock: 'Rock',
  obstruction: 'Obstruction',
  restrictedArea: 'Restricted area',
  anchorage: 'Anchorage',
};

export function isSelectableFeature(feature: ChartPointFeature): feature is SelectableFeature {
  return feature.kind === 'aid' || feature.kind === 'hazard' || feature.kind === 'zone';
}

/** Examples: `Red-green-red pillar buoy`, `Wreck`. */
export function formatFeatureType(feature: SelectableFeature): string {
  if (feature.kind !== 'aid') {
    return TYPE_NAMES[feature.type];
  }
  return upperFirst(
    compact([feature.colors.join('-'), feature.shape, feature.structure]).join(' '),
  );
}

export function formatFeatureName(feature: SelectableFeature): string {
  return feature.name ?? formatFeatureType(feature);
}

/** Returns what a list row adds to the feature's name. Examples: `Green can buoy`, `Depth unknown`. */
export function formatFeatureSummary(feature: SelectableFeature): string | null {
  if (feature.kind === 'hazard') {
    return feature.depthFt === null ? 'Depth unknown' : formatHazardDepth(feature.depthFt);
  }
  return feature.name === null ? null : formatFeatureType(feature);
}

function formatHazardDepth(depthFt: number | null): string {
  if (depthFt === null) {
    return 'Unknown. Keep clear.';
  }
  return depthFt < 0 ? `Dries ${-depthFt} ft at low water` : `${depthFt} ft at low water`;
}

export function listFeatureFacts(feature: SelectableFeature): FeatureFact[] {
  switch (feature.kind) {
    case 'aid':
      return compact([
        feature.number !== null && { label: 'Marked', value: feature.number },
        feature.light !== null && { label: 'Light', value: feature.light.characteristic },
        feature.fogSignal !== null && { label: 'Sound', value: feature.fogSignal },
      ]);
    case 'hazard':
      return [{ label: 'Depth', value: formatHazardDepth(feature.depthFt) }];
    case 'zone':
      return [];
  }
}
