import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAppSelector } from '../../store/hooks';
import { selectLatestToast } from '../../store/slices/toastSlice';
import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { Notice } from './Notice';

const MIN_VISIBLE_MS = 2500;
const VISIBLE_MS_PER_CHARACTER = 60;

function renderToast(tone: Tone, icon: IconName, message = ''): ReactElement {
  return (
    // A toast covers the header's buttons, so a press dismisses it.
    <Pressable accessible={false} tabIndex={-1} onPress={() => Toast.hide()} style={styles.toast}>
      {message !== '' && <Notice tone={tone} icon={icon} message={message} isFloating />}
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', 'check-circle', text1),
  info: ({ text1 }) => renderToast('primary', 'info', text1),
  error: ({ text1 }) => renderToast('warning', 'error-outline', text1),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(selectLatestToast);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const { message, type } = toast;
    const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * VISIBLE_MS_PER_CHARACTER);
    Toast.show({ type, text1: message, visibilityTime });
    AccessibilityInfo.announceForAccessibility(message);
  }, [toast]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
});
