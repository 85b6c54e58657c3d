import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, ListRow } from '../common';

export function LinksLockedCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="lock"
        title="New links need Plus"
        subtitle="Let anyone follow your trip for up to 24 hours."
      />
      <Button
        label="See Sternlight Plus"
        onPress={() => navigation.navigate('Upgrade', { feature: 'shareLinks' })}
      />
    </Card>
  );
}
