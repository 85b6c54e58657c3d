import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { emailFormSchema } from '../../../domain/user/credentials';
import { requestPasswordReset } from '../../api/authApi';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { AppText, Button, ErrorNotice, Notice } from '../../components/common';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const { firebase } = useServices();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: route.params,
  });
  const {
    runAction: submitForm,
    isPending,
    errorMessage,
  } = useAsyncAction(() =>
    handleSubmit(async ({ email }) => {
      await requestPasswordReset(firebase, email);
      setRequestedEmail(email);
    })(),
  );

  if (requestedEmail !== null) {
    return (
      <AuthLayout heading="Check your email" onBack={navigation.goBack}>
        <Notice
          tone="success"
          icon="mark-email-read"
          message={`If ${requestedEmail} has an account, a reset link is on its way.`}
        />
        <Button label="Back to sign in" onPress={navigation.goBack} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout heading="Reset your password" onBack={navigation.goBack}>
      <AppText color="textSecondary">We’ll email you a link to choose a new one.</AppText>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorNotice message={errorMessage} />
      <Button label="Send reset link" isLoading={isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
