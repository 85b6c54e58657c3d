import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle } from '../../store/slices/mapSlice';
import { darkColors } from '../../theme';
import { LightStatusBar } from '../common';

const HEIGHT_PER_INSET = 1.5;

/** Keeps the status bar legible over chart labels and imagery. */
export function StatusBarFade(): ReactElement {
  const { colors } = useTheme();
  const isSatellite = useAppSelector(selectMapStyle) === 'satellite';
  const { background } = isSatellite ? darkColors : colors;
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_PER_INSET;
  return (
    <View style={styles.fade}>
      {isSatellite && height > 0 && <LightStatusBar />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x2="0%" y2="100%">
            <Stop offset={0} stopColor={background} stopOpacity={0.95} />
            <Stop offset={0.45} stopColor={background} stopOpacity={0.82} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
