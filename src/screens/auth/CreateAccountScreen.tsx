import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PASSWORD_MIN_LENGTH, registrationFormSchema } from '../../../domain/user/credentials';
import { registerAccount } from '../../api/authApi';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons';
import { Button, ErrorNotice, LegalLinks } from '../../components/common';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';

export function CreateAccountScreen({
  navigation,
  route,
}: RootScreenProps<'CreateAccount'>): ReactElement {
  const { firebase } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const {
    runAction: submitForm,
    isPending,
    errorMessage,
  } = useAsyncAction(() =>
    handleSubmit(({ email, password }) => registerAccount(firebase, email, password))(),
  );

  return (
    <AuthLayout heading="Create your account" onBack={navigation.goBack}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Create account" isLoading={isPending} onPress={submitForm} />
      <SocialSignInButtons />
      <LegalLinks />
    </AuthLayout>
  );
}
