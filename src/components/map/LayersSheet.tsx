import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { overlayToggled, selectOverlays, type MapOverlay } from '../../store/slices/mapSlice';
import { spacing } from '../../theme';
import { formatChartCredit } from '../chart/chartCredit';
import { useChartMetadata } from '../chart/useChartArchive';
import {
  AppText,
  BottomSheet,
  Button,
  IconTile,
  SectionLabel,
  SwitchRow,
  type IconName,
} from '../common';
import { StylePicker } from './StylePicker';

const OVERLAY_OPTIONS: { overlay: MapOverlay; title: string; icon: IconName }[] = [
  { overlay: 'depth', title: 'Depth', icon: 'waves' },
  { overlay: 'aids', title: 'Buoys and markers', icon: 'flag' },
  { overlay: 'hazards', title: 'Hazards', icon: 'warning' },
  { overlay: 'weather', title: 'Weather', icon: 'air' },
  { overlay: 'traffic', title: 'Marine traffic', icon: 'directions-boat' },
];

interface LayersSheetProps {
  onLayout: ViewProps['onLayout'];
  onClose: () => void;
}

export function LayersSheet({ onLayout, onClose }: LayersSheetProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const overlays = useAppSelector(selectOverlays);
  const metadata = useChartMetadata();

  return (
    <BottomSheet title="Map style" isBackdropClear onLayout={onLayout} onClose={onClose}>
      <StylePicker />
      <View>
        <SectionLabel>Overlays</SectionLabel>
        {OVERLAY_OPTIONS.map(({ overlay, title, icon }) => (
          <SwitchRow
            key={overlay}
            title={title}
            leading={<IconTile icon={icon} size={34} />}
            isOn={overlays[overlay]}
            onChange={isOn => dispatch(overlayToggled({ overlay, isOn }))}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.credit}>
          {formatChartCredit(metadata)}
        </AppText>
        <Button
          label="Legend"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('MapLegend')}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  credit: { flex: 1 },
});
