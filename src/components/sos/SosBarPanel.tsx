import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../store/hooks';
import { sosResolved } from '../../store/slices/sosSlice';
import { sizes, spacing } from '../../theme';
import { AppText, ButtonRow, Touchable } from '../common';
import { SosBarButton } from './SosBarButton';
import type { SosBarContent } from './sosBarContent';

interface SosBarPanelProps {
  getContent: (now: number) => SosBarContent;
  /** Offers "I'm safe", and opens the SOS screen on a press. */
  isInteractive?: boolean;
}

export function SosBarPanel({ getContent, isInteractive = false }: SosBarPanelProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { title, detail } = getContent(useNow());
  // Spray on a screen can register as a tap, so ending an SOS takes a second one elsewhere.
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function resolveSos(): void {
    setIsConfirming(false);
    dispatch(sosResolved());
  }

  const summary = (
    <>
      <AppText variant="subheading" color="onDanger" isBold>
        {isConfirming ? 'End your SOS?' : title}
      </AppText>
      <AppText variant="detail" color="onDanger">
        {isConfirming ? 'Only if you no longer need help.' : detail}
      </AppText>
    </>
  );

  return (
    <View
      style={[styles.bar, { backgroundColor: colors.danger, paddingTop: insets.top + spacing.xs }]}
    >
      <StatusBar barStyle="light-content" />
      {isInteractive && !isConfirming ? (
        <View style={styles.row}>
          <Touchable
            accessibilityHint="Opens your SOS"
            onPress={() => navigation.navigate('OwnSos', undefined, { pop: true })}
            style={styles.summaryButton}
          >
            {summary}
          </Touchable>
          <SosBarButton label="I’m safe" onPress={() => setIsConfirming(true)} />
        </View>
      ) : (
        <View aria-live="polite">{summary}</View>
      )}
      {isConfirming && (
        <ButtonRow>
          <SosBarButton label="Yes, I’m safe" onPress={resolveSos} />
          <SosBarButton label="Not yet" isOutlined onPress={() => setIsConfirming(false)} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryButton: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
