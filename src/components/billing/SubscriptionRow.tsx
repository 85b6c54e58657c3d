import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPlus } from '../../hooks/useHasPlus';
import { ListRow } from '../common';

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  return (
    <ListRow
      icon="workspace-premium"
      title={hasPlus ? 'Sternlight Plus' : 'Free plan'}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
