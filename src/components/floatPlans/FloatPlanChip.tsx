import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MapChip } from '../map/MapChip';
import { usePlanHeadlines } from './usePlanHeadlines';

/** The map's chip for the most urgent open plan. With several open plans it opens their list. */
export function FloatPlanChip(): ReactElement | null {
  const navigation = useNavigation();
  const headlines = usePlanHeadlines();
  if (headlines.length === 0) {
    return null;
  }
  const [{ planId, label, icon, tone }, ...otherHeadlines] = headlines;
  const hasOthers = otherHeadlines.length > 0;
  const chipLabel = hasOthers ? `${label} · ${otherHeadlines.length} more` : label;
  return (
    <MapChip
      icon={icon}
      tone={tone}
      label={chipLabel}
      accessibilityLabel={`Float plan: ${chipLabel}`}
      onPress={() =>
        hasOthers
          ? navigation.navigate('FloatPlans')
          : navigation.navigate('FloatPlanDetail', { planId })
      }
    />
  );
}
