import { clamp } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, Vibration, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { SOS_HOLD_DURATION_MS } from '../../../domain/sos/sosAlert';
import { SECOND_MS } from '../../../domain/time';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from '../common';
import { ProgressRing } from './ProgressRing';
import { useHoldProgress } from './useHoldProgress';

const HOLD_SECONDS = SOS_HOLD_DURATION_MS / SECOND_MS;
/** A thumb slides on a moving boat. The library's default of 10 points would cancel the hold. */
const MAX_FINGER_TRAVEL = 120;
const COUNTDOWN_VIBRATION_MS = 40;
const COMPLETION_VIBRATION_MS = 400;
const COMPACT_RING_SIZE = 112;
const MIN_RING_SIZE = 134;
const MAX_RING_SIZE = 172;
const RING_FRACTION_OF_WINDOW = 0.21;

interface HoldButtonProps {
  /** Names the action for screen readers, for example "Send public SOS". */
  label: string;
  /** Tells a screen reader user who receives the SOS. */
  confirmationMessage: string;
  /** Draws a smaller ring with no caption. */
  isCompact?: boolean;
  onComplete: () => void;
}

/**
 * Completes after a 3-second hold. A screen reader's activation opens a dialog in its place.
 * Mount it outside any ScrollView, whose scroll gesture would cancel the hold.
 */
export function HoldButton({
  label,
  confirmationMessage,
  isCompact = false,
  onComplete,
}: HoldButtonProps): ReactElement {
  const { colors } = useTheme();
  const requestConfirmation = useConfirm();
  const { height: windowHeight } = useWindowDimensions();
  const size = isCompact
    ? COMPACT_RING_SIZE
    : clamp(windowHeight * RING_FRACTION_OF_WINDOW, MIN_RING_SIZE, MAX_RING_SIZE);
  const [isHolding, setIsHolding] = useState(false);
  const progress = useHoldProgress(isHolding);
  const secondsLeft = Math.max(Math.ceil((1 - progress) * HOLD_SECONDS), 1);
  const instruction = isHolding ? 'Keep holding' : 'Hold to send';

  const holdGesture = useLongPressGesture({
    minDuration: SOS_HOLD_DURATION_MS,
    maxDistance: MAX_FINGER_TRAVEL,
    shouldCancelWhenOutside: false,
    onBegin: () => setIsHolding(true),
    onActivate: completeHold,
    onFinalize: () => setIsHolding(false),
  });

  useEffect(() => {
    if (isHolding) {
      Vibration.vibrate(COUNTDOWN_VIBRATION_MS);
    }
  }, [isHolding, secondsLeft]);

  function completeHold(): void {
    onComplete();
    Vibration.vibrate(COMPLETION_VIBRATION_MS);
  }

  async function confirmWithoutHold(): Promise<void> {
    const confirmation = { title: `${label}?`, message: confirmationMessage, confirmLabel: 'Send' };
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      completeHold();
    }
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={holdGesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          // TalkBack reports a double tap as the `activate` action, and VoiceOver as a tap.
          accessibilityActions={[{ name: 'activate', label }]}
          onAccessibilityAction={confirmWithoutHold}
          onAccessibilityTap={confirmWithoutHold}
          collapsable={false}
          style={[styles.ring, { width: size, height: size }]}
        >
          <ProgressRing size={size} progress={progress} />
          <View aria-hidden style={[styles.disc, { backgroundColor: colors.danger }]}>
            <AppText
              color="onDanger"
              allowFontScaling={false}
              isBold
              style={isCompact ? styles.compactFigure : styles.figure}
            >
              {isHolding ? secondsLeft : 'SOS'}
            </AppText>
            <AppText variant="label" color="onDanger" allowFontScaling={false}>
              {isCompact ? `Hold ${HOLD_SECONDS} s` : instruction}
            </AppText>
          </View>
        </View>
      </GestureDetector>
      {!isCompact && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {`Hold for ${HOLD_SECONDS} seconds. Let go to cancel.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  ring: { padding: 13 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  figure: { fontSize: 36, lineHeight: 40 },
  compactFigure: { fontSize: 28, lineHeight: 30 },
});
