import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insets } from '../../../domain/geo/viewport';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { SEAMARK_CREDIT } from '../chart/chartCredit';
import { AppText } from '../common';

/** The strip above the map's bottom padding that holds Google's logo and the credits. */
export const CREDITS_STRIP_HEIGHT = 34;
const GOOGLE_LOGO_WIDTH = 84;

interface MapCreditsProps {
  padding: Insets;
  isOutsideChart: boolean;
  hasSeamarkTiles: boolean;
}

export function MapCredits({
  padding,
  isOutsideChart,
  hasSeamarkTiles,
}: MapCreditsProps): ReactElement {
  const { colors } = useTheme();
  const text = compact([
    hasSeamarkTiles && SEAMARK_CREDIT,
    isOutsideChart ? 'No chart data here' : 'Not for navigation',
  ]).join(' · ');
  return (
    <View style={[styles.paddedArea, padding]}>
      <View style={[styles.pill, { backgroundColor: colors.surface }]}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paddedArea: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingLeft: GOOGLE_LOGO_WIDTH,
    paddingRight: spacing.sm,
    paddingBottom: 6,
    pointerEvents: 'none',
  },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: 9, opacity: 0.9 },
  text: { fontSize: 11 },
});
