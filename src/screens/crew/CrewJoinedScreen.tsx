import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import {
  AppText,
  Avatar,
  Button,
  Card,
  LoadingState,
  PermissionNotice,
  Screen,
} from '../../components/common';
import { MemberToggles } from '../../components/crew/MemberToggles';
import { WatcherBenefits } from '../../components/crew/WatcherBenefits';
import { useHasPlus } from '../../hooks/useHasPlus';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMember } from '../../store/slices/crewSlice';
import { spacing } from '../../theme';

/** Follows an accepted invite. The two toggles start off, and have an effect only with Plus. */
export function CrewJoinedScreen({
  navigation,
  route,
}: RootScreenProps<'CrewJoined'>): ReactElement {
  const hasPlus = useHasPlus();
  const member = useAppSelector(state => selectActiveMember(state, route.params.memberId));
  return (
    <Screen title="Welcome aboard" footer={<Button label="Done" onPress={navigation.goBack} />}>
      {member === null ? (
        <LoadingState message="Loading your crew…" />
      ) : (
        <>
          <View style={styles.introduction}>
            <Avatar userId={member.userId} displayName={member.displayName} size={72} />
            <AppText role="heading" variant="title" isCentered>
              {`You and ${getFirstName(member.displayName)} are crew`}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {hasPlus
                ? 'Choose what they get from you. You can change this any time on the Crew tab.'
                : 'Keeping watch is free. Alerts reach you while Sternlight is running.'}
            </AppText>
          </View>
          <Card isList>
            {hasPlus ? (
              <MemberToggles member={member} />
            ) : (
              <WatcherBenefits firstName={getFirstName(member.displayName)} />
            )}
          </Card>
          <PermissionNotice name="notifications" consequence="You may miss an alert." />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
