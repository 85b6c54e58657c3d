import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { overlayToggled, selectOverlays, type MapOverlay } from '../../store/slices/mapSlice';
import { formatChartCredit } from '../chart/chartCredit';
import { useChartMetadata } from '../chart/useChartArchive';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonRow,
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
  onOpenMarkerList: () => void;
  onClose: () => void;
}

export function LayersSheet({
  onLayout,
  onOpenMarkerList,
  onClose,
}: LayersSheetProps): ReactElement {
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
      <ButtonRow>
        <Button label="List markers" variant="tonal" isCompact onPress={onOpenMarkerList} />
        <Button
          label="Legend"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('MapLegend')}
        />
      </ButtonRow>
      <AppText variant="caption" color="textSecondary">
        {formatChartCredit(metadata)}
      </AppText>
    </BottomSheet>
  );
}
