import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPlus } from '../../hooks/useHasPlus';
import { Badge, Card, Divider, ListRow } from '../common';
import { FloatPlanEntry } from '../floatPlans/FloatPlanEntry';

/** The two ways to keep someone ashore informed. */
export function TripSharingCard(): ReactElement {
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  return (
    <Card isList>
      <FloatPlanEntry />
      <Divider />
      <ListRow
        icon="link"
        title="Trip links"
        subtitle="Let anyone follow your trip"
        trailing={hasPlus ? undefined : <Badge label="Plus" />}
        onPress={() =>
          hasPlus
            ? navigation.navigate('ShareLinks')
            : navigation.navigate('Upgrade', { feature: 'shareLinks' })
        }
      />
    </Card>
  );
}
