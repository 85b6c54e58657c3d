import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { signInFormSchema } from '../../../domain/user/credentials';
import { signInWith } from '../../api/authApi';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons';
import { Button, ErrorNotice } from '../../components/common';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { firebase } = useServices();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const {
    runAction: submitForm,
    isPending,
    errorMessage,
  } = useAsyncAction(() =>
    handleSubmit(values => signInWith(firebase, { provider: 'password', ...values }))(),
  );

  return (
    <AuthLayout heading="Welcome aboard">
      <Button
        label="New here? Create an account"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('CreateAccount', { email: getValues('email') })}
        style={[styles.link, styles.registrationLink]}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <Button
        label="Forgot password?"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        style={[styles.link, styles.resetLink]}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Sign in" isLoading={isPending} onPress={submitForm} />
      <SocialSignInButtons />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md, paddingHorizontal: 0 },
  registrationLink: { alignSelf: 'flex-start', marginTop: -spacing.xl, marginBottom: -spacing.sm },
  resetLink: { alignSelf: 'flex-end' },
});
