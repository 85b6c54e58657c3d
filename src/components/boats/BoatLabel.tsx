import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing, type ColorName } from '../../theme';
import { AppText } from '../common';
import { BOAT_LABEL_HEIGHT } from './labelLayout';
import type { MarkerContent } from './markerContent';

const NAME_CHARACTER_WIDTH = 9.5;
const DETAIL_CHARACTER_WIDTH = 7.5;
const MIN_NAME_WIDTH = 44;
const MAX_NAME_WIDTH = 92;

/** Returns an upper estimate. A native marker has a fixed size, all of which is its tap target. */
export function estimateLabelWidth({ displayName, detail }: MarkerContent): number {
  const nameWidth = getFirstName(displayName).length * NAME_CHARACTER_WIDTH;
  const detailWidth = detail.length * DETAIL_CHARACTER_WIDTH;
  return Math.ceil(clamp(nameWidth, MIN_NAME_WIDTH, MAX_NAME_WIDTH) + detailWidth + 2 * spacing.sm);
}

interface BoatLabelProps {
  content: MarkerContent;
  isSelected: boolean;
}

export function BoatLabel({ content, isSelected }: BoatLabelProps): ReactElement {
  const { colors } = useTheme();
  const unselectedColor = content.isStale ? 'textPlaceholder' : 'textPrimary';
  const color: ColorName = isSelected ? 'onPrimary' : unselectedColor;
  const textProps = { color, allowFontScaling: false, numberOfLines: 1 };
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  return (
    <View style={[styles.label, { backgroundColor, borderColor: colors.outline }]}>
      <AppText {...textProps} isBold style={[styles.text, styles.name]}>
        {getFirstName(content.displayName)}
      </AppText>
      <AppText {...textProps} style={styles.text}>
        {content.detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    maxWidth: '100%',
    height: BOAT_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - 1,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  text: { flexShrink: 0, fontSize: 13, lineHeight: 18 },
  name: { flexShrink: 1 },
});
