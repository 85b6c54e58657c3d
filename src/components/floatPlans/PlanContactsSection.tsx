import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAwaitingReceipt, isOpen, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatList, getFirstName } from '../../../domain/format/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';
import { shareFloatPlan } from '../../store/thunks/floatPlansThunks';
import { spacing } from '../../theme';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Icon,
  ListRow,
  SectionLabel,
  type ListRowProps,
} from '../common';

interface PlanContactsSectionProps {
  plan: FloatPlan;
}

function getReceiptProps(plan: FloatPlan, contactId: string): Partial<ListRowProps> {
  if (!isOpen(plan)) {
    return {};
  }
  return isAwaitingReceipt(plan, contactId)
    ? {
        subtitle: 'Their phone hasn’t confirmed',
        trailing: <Icon name="hourglass-top" color="onWarningContainer" />,
      }
    : {
        subtitle: 'Their phone has the plan',
        trailing: <Icon name="check-circle" color="onSuccessContainer" />,
      };
}

/** The owner's view of the contacts, and of whose phones have the plan. */
export function PlanContactsSection({ plan }: PlanContactsSectionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectActiveMembers).filter(({ userId }) =>
    plan.notifyUserIds.includes(userId),
  );
  const unconfirmedNames = contacts
    .filter(({ userId }) => isAwaitingReceipt(plan, userId))
    .map(({ displayName }) => getFirstName(displayName));
  if (contacts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>Contacts</SectionLabel>
      <Card isList>
        {contacts.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            leading={<Avatar userId={userId} displayName={displayName} size={40} />}
            title={displayName}
            {...getReceiptProps(plan, userId)}
          />
        ))}
        {unconfirmedNames.length > 0 && (
          <View style={styles.shareOffer}>
            <AppText variant="detail" color="textSecondary">
              {`${formatList(unconfirmedNames)} may miss the alert until they open Sternlight with notifications on. Send the plan by text too.`}
            </AppText>
            <Button
              label="Share plan"
              icon="ios-share"
              variant="tonal"
              onPress={() => dispatch(shareFloatPlan(plan))}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  shareOffer: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
