import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MapCaption } from './MapCaption';
import { calculateScaleBar } from './mapScale';

const MAX_BAR_WIDTH = 84;

interface ScaleBarProps {
  metersPerPoint: number;
}

export function ScaleBar({ metersPerPoint }: ScaleBarProps): ReactElement {
  const { colors } = useTheme();
  const { label, width } = calculateScaleBar(metersPerPoint, MAX_BAR_WIDTH);
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`}>
      <MapCaption text={label}>
        <View style={[styles.bar, { width, borderColor: colors.textSecondary }]} />
      </MapCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, marginTop: -5, borderWidth: 1, borderTopWidth: 0 },
});
