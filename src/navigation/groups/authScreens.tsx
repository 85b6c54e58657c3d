import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../stack';

export type AuthParamList = { SignIn: undefined };

export const authScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;
