import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPlus } from '../../hooks/useHasPlus';
import { Badge, ListRow } from '../common';
import { usePlanHeadlines } from './usePlanHeadlines';

/** The Trips tab's row for float plans. It takes the look of the most urgent open plan. */
export function FloatPlanEntry(): ReactElement {
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const headlines = usePlanHeadlines();
  const mostUrgent = headlines.at(0);
  return (
    <ListRow
      title="Float plans"
      subtitle={
        mostUrgent
          ? headlines.map(({ label }) => label).join('\n')
          : 'Alert contacts if you’re overdue'
      }
      icon={mostUrgent?.icon ?? 'schedule'}
      tone={mostUrgent?.tone}
      trailing={hasPlus || mostUrgent ? undefined : <Badge label="Plus" />}
      onPress={() => navigation.navigate('FloatPlans')}
    />
  );
}
