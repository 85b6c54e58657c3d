import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import { AppText, Avatar, Button, Card, LoadingState, Screen } from '../../components/common';
import { MemberToggles } from '../../components/crew/MemberToggles';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMember } from '../../store/slices/crewSlice';
import { spacing } from '../../theme';

/** Follows an accepted invite, and offers the two toggles that start off. */
export function CrewJoinedScreen({
  navigation,
  route,
}: RootScreenProps<'CrewJoined'>): ReactElement {
  const member = useAppSelector(state => selectActiveMember(state, route.params.memberId));
  return (
    <Screen title="Welcome aboard" footer={<Button label="Done" onPress={navigation.goBack} />}>
      {member === null ? (
        <LoadingState message="Loading your crew…" />
      ) : (
        <>
          <View style={styles.introduction}>
            <Avatar userId={member.userId} displayName={member.displayName} size={80} />
            <AppText role="heading" variant="title" isCentered>
              {`You and ${getFirstName(member.displayName)} are crew`}
            </AppText>
            <AppText color="textSecondary" isCentered>
              Choose what they get from you. You can change this any time on the Crew tab.
            </AppText>
          </View>
          <Card isList>
            <MemberToggles member={member} />
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
