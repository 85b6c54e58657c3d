import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { User } from '../../../domain/user/user';
import { spacing } from '../../theme';
import { SubscriptionRow } from '../billing/SubscriptionRow';
import { Avatar, BoatPhoto, Card, Divider, ListRow } from '../common';

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card isList>
      <BoatPhoto url={user.boatPhotoUrl} boatName={user.boatName} style={styles.photo} />
      <ListRow
        leading={<Avatar userId={user.id} displayName={user.displayName} size={40} />}
        title={user.displayName}
        subtitle={user.boatName === null ? 'Edit profile' : `${user.boatName} · Edit profile`}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Divider />
      <SubscriptionRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { marginTop: spacing.md, marginBottom: spacing.xs },
});
