import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PlusFeature } from '../../../domain/billing/plusFeatures';
import { Badge } from './Badge';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface LockedFeatureCardProps {
  feature: PlusFeature;
  title: string;
  subtitle: string;
}

/** Replaces a paid control for a user without Plus, and opens the Upgrade screen. */
export function LockedFeatureCard({ feature, ...rowProps }: LockedFeatureCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        {...rowProps}
        icon="lock"
        trailing={<Badge label="Plus" />}
        onPress={() => navigation.navigate('Upgrade', { feature })}
      />
    </Card>
  );
}
