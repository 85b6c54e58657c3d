import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { passwordFormSchema } from '../../../domain/user/credentials';
import type { Account, Credential } from '../../api/authApi';
import { PasswordField } from '../../components/auth/PasswordField';
import { PROVIDER_NAMES } from '../../components/auth/SocialButton';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  ListRow,
  Notice,
  Screen,
} from '../../components/common';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/slices/sessionSlice';
import { deleteOwnAccount } from '../../store/thunks/accountThunks';

export function DeleteAccountScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { socialSignIn } = useServices();
  const account = useAppSelector(selectAccount);
  const hasPlus = useHasPlus();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  async function requestCredential({ provider, email }: Account): Promise<Credential | null> {
    return provider === 'password'
      ? { provider, email: email ?? '', password: getValues('password') }
      : socialSignIn.requestCredential(provider);
  }

  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    const credential = account && (await requestCredential(account));
    if (credential !== null) {
      await dispatch(deleteOwnAccount(credential));
    }
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction();
    }
  }

  if (account === null) {
    return null;
  }
  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={isPending}
            onPress={
              account.provider === 'password' ? handleSubmit(confirmAndDelete) : confirmAndDelete
            }
          />
        </>
      }
    >
      <Card isList>
        <ListRow
          icon="location-off"
          tone="danger"
          title="Sharing stops at once"
          subtitle="So do your SOS, float plan watch and trip links."
        />
        <ListRow
          icon="delete-forever"
          tone="danger"
          title="Your data is erased"
          subtitle="Profile, photo, positions, trips, plans and crew memberships, within 30 days."
        />
      </Card>
      {hasPlus && (
        <Notice
          icon="credit-card"
          title="Your subscription keeps renewing."
          message="Cancel it in the App Store or Google Play."
        />
      )}
      {account.provider === 'password' ? (
        <PasswordField
          control={control}
          name="password"
          hint="Enter it again to confirm it’s you."
        />
      ) : (
        <AppText color="textSecondary">
          You’ll sign in with {PROVIDER_NAMES[account.provider]} again to confirm it’s you.
        </AppText>
      )}
    </Screen>
  );
}
