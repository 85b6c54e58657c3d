import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { redeemInviteCodeEndpoint, type Inviter } from '../../../domain/crew/endpoints';
import { INVITE_CODE_LENGTH } from '../../../domain/crew/inviteCode';
import { redeemInviteCode } from '../../api/crewApi';
import { useServices } from '../../contexts/ServicesContext';
import { AppText, Button, ErrorNotice, FormField } from '../common';
import { useJoinAction } from './useJoinAction';

interface InviteCodeFormProps {
  onRedeemed: (inviter: Inviter) => void;
}

export function InviteCodeForm({ onRedeemed }: InviteCodeFormProps): ReactElement {
  const { firebase } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(redeemInviteCodeEndpoint.inputSchema),
    defaultValues: { code: '' },
  });
  const redemption = useJoinAction(async (code: string) =>
    onRedeemed(await redeemInviteCode(firebase, code)),
  );
  const submitForm = handleSubmit(({ code }) => redemption.runAction(code));

  return (
    <>
      <AppText color="textSecondary">
        {`Enter the ${INVITE_CODE_LENGTH}-character code from your invite. You’ll see whose crew it is before you join.`}
      </AppText>
      <FormField
        control={control}
        name="code"
        label="Invite code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        style={styles.input}
      />
      <ErrorNotice message={redemption.errorMessage} />
      <Button label="Continue" isLoading={redemption.isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68, fontSize: 28, fontWeight: '700', letterSpacing: 6, textAlign: 'center' },
});
