import { useMemo, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Insets } from '../../../domain/geo/viewport';
import { useTheme } from '../../contexts/ThemeContext';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

export type { MarineMapHandle } from './useMapCamera';

/** The camera needs an area to centre in, even when a sheet covers the whole map. */
const MIN_UNPADDED_HEIGHT = 16;

interface MarineMapProps extends Omit<MapCanvasProps, 'frame'> {
  /** The edges that other views cover. The camera and Google's logo stay inside them. */
  padding?: Partial<Insets>;
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A map in the user's chosen style. Children are map elements or Fragments, never Views. */
export function MarineMap({
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  style = styles.fill,
  ...canvasProps
}: MarineMapProps): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const frame = useMemo(() => {
    if (size === null) {
      return null;
    }
    const maxBottom = Math.max(Math.floor(size.height - top - MIN_UNPADDED_HEIGHT), 0);
    return { ...size, padding: { top, right, bottom: Math.min(bottom, maxBottom), left } };
  }, [size, top, right, bottom, left]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View
      testID="marine-map"
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {frame && <MapCanvas frame={frame} {...canvasProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
});
