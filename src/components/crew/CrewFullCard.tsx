import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FREE_CREW_LIMIT } from '../../../domain/crew/crew';
import { Card, ListRow } from '../common';

export function CrewFullCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        icon="lock"
        title="Your crew is full"
        subtitle={`A free crew holds ${FREE_CREW_LIMIT} people. Plus has no limit.`}
        onPress={() => navigation.navigate('Upgrade', { feature: 'crewSize' })}
      />
    </Card>
  );
}
