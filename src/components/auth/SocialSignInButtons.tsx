import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { signInWith } from '../../api/authApi';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SocialProvider } from '../../services/socialSignIn';
import { useAppDispatch } from '../../store/hooks';
import { appleNameReceived } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { AppText, Divider, ErrorNotice } from '../common';
import { SocialButton } from './SocialButton';

export function SocialSignInButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const { firebase, socialSignIn } = useServices();
  const { runAction, isPending, errorMessage } = useAsyncAction(
    async (provider: SocialProvider) => {
      const credential = await socialSignIn.requestCredential(provider);
      if (credential?.provider === 'apple') {
        dispatch(appleNameReceived(credential.fullName));
      }
      if (credential !== null) {
        await signInWith(firebase, credential);
      }
    },
  );

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.rule}>
          <Divider />
        </View>
        <AppText variant="detail" color="textSecondary">
          or
        </AppText>
        <View style={styles.rule}>
          <Divider />
        </View>
      </View>
      <ErrorNotice message={errorMessage} />
      <SocialButton provider="apple" isDisabled={isPending} onPress={runAction} />
      <SocialButton provider="google" isDisabled={isPending} onPress={runAction} />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1 },
});
