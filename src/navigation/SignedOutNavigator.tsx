import type { ReactElement } from 'react';

import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { getStackOptions, Stack } from './stack';

export type AuthParamList = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ResetPassword: { email: string };
};

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
