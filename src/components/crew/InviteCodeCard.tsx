import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Crew } from '../../../domain/crew/inviteCode';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { requestInviteCode } from '../../store/thunks/crewThunks';
import { spacing } from '../../theme';
import { Button, Card, ErrorNotice } from '../common';
import { InviteCodePanel } from './InviteCodePanel';

interface InviteCodeCardProps {
  crew: Crew;
}

export function InviteCodeCard({ crew }: InviteCodeCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const replacement = useAsyncAction(() => dispatch(requestInviteCode({ shouldReplace: true })));

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Replace this code?',
      message:
        'The old code stops working, and invites that are still waiting end. Your crew stays.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) {
      await replacement.runAction();
    }
  }

  return (
    <Card>
      <InviteCodePanel crew={crew} />
      <ErrorNotice message={replacement.errorMessage} />
      <Button
        label="Replace code"
        variant="text"
        isCompact
        isLoading={replacement.isPending}
        onPress={confirmReplacement}
        style={styles.replaceButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  replaceButton: { marginVertical: -spacing.sm },
});
