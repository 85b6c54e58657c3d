import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { AppText } from '../common';

const PULSE_DURATION_MS = 1600;

interface SosSymbolProps {
  isPulsing: boolean;
}

/** The red SOS disc inside a halo. It fills its square parent. */
export function SosSymbol({ isPulsing }: SosSymbolProps): ReactElement {
  const { colors } = useTheme();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isPulsing, phase]);

  const fill = { backgroundColor: colors.danger };
  const opacity = phase.interpolate({ inputRange: [0, 1], outputRange: [0.6, 0] });
  const scale = phase.interpolate({ inputRange: [0, 1], outputRange: [0.45, 1] });
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.pulse, fill, { opacity, transform: [{ scale }] }]} />
      <View style={[styles.halo, fill]} />
      <View style={[styles.disc, fill, { borderColor: colors.onDanger }]}>
        <AppText variant="caption" color="onDanger" isBold allowFontScaling={false}>
          SOS
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pulse: { position: 'absolute', inset: 0, borderRadius: radii.round },
  halo: { position: 'absolute', inset: 14, borderRadius: radii.round, opacity: 0.25 },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.round,
  },
});
