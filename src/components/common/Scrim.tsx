import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { spacing } from '../../theme';

interface ScrimProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
  isClear?: boolean;
  style: StyleProp<ViewStyle>;
}

/**
 * Dims its parent behind a sheet or dialog. It is a plain view because a native `Modal` would
 * cover the SOS bar.
 */
export function Scrim({
  label,
  onDismiss,
  children,
  isClear = false,
  style,
}: ScrimProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useBackButton(onDismiss);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 180, useNativeDriver: true }).start();
  }, [opacity]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      // VoiceOver's escape gesture reaches only a native ancestor of the focused element.
      collapsable={false}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top + spacing.sm }, style]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, !isClear && { opacity, backgroundColor: colors.scrim }]}
      >
        <Pressable tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children}
    </View>
  );
}
