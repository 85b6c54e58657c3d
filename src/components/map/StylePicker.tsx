import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { mapStyleChanged, selectMapStyle, type MapStyle } from '../../store/slices/mapSlice';
import { radii, spacing } from '../../theme';
import { AppText, Icon, Notice, Touchable } from '../common';
import { StyleThumbnail } from './StyleThumbnail';

const STYLE_OPTIONS: { mapStyle: MapStyle; label: string; needsNetwork: boolean }[] = [
  { mapStyle: 'ocean', label: 'Ocean', needsNetwork: false },
  { mapStyle: 'nautical', label: 'Chart', needsNetwork: false },
  { mapStyle: 'satellite', label: 'Satellite', needsNetwork: true },
  { mapStyle: 'road', label: 'Road', needsNetwork: true },
  { mapStyle: 'seamarks', label: 'Seamarks', needsNetwork: true },
];

export function StylePicker(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const selectedStyle = useAppSelector(selectMapStyle);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <>
      <View role="radiogroup" aria-label="Map style" style={styles.options}>
        {STYLE_OPTIONS.map(({ mapStyle, label, needsNetwork }) => {
          const isSelected = mapStyle === selectedStyle;
          const isLimited = needsNetwork && isOffline;
          return (
            <Touchable
              key={mapStyle}
              role="radio"
              aria-checked={isSelected}
              aria-label={isLimited ? `${label}, needs a signal` : label}
              onPress={() => dispatch(mapStyleChanged(mapStyle))}
              style={styles.option}
            >
              <View
                aria-hidden
                style={[styles.ring, { borderColor: isSelected ? colors.primary : colors.surface }]}
              >
                <View style={[styles.thumbnail, { borderColor: colors.outline }]}>
                  <StyleThumbnail mapStyle={mapStyle} />
                </View>
                {isLimited && (
                  <View style={[styles.badge, { backgroundColor: colors.warningContainer }]}>
                    <Icon name="cloud-off" size={14} color="onWarningContainer" />
                  </View>
                )}
              </View>
              <AppText
                variant="caption"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                isBold={isSelected}
                isCentered
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {isOffline && (
        <Notice
          icon="cloud-off"
          message="Satellite, Road and Seamarks need a signal to load new areas."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.xs },
  option: { flex: 1, maxWidth: 96, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.card + 2 },
  thumbnail: { aspectRatio: 1, borderWidth: 1, borderRadius: radii.card - 2, overflow: 'hidden' },
  // With large text, "Seamarks" is wider than its thumbnail.
  label: { marginHorizontal: -spacing.sm, maxWidth: '130%' },
  badge: { position: 'absolute', top: 0, right: 0, padding: spacing.xs, borderRadius: radii.round },
});
