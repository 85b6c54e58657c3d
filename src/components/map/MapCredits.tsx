import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insets } from '../../../domain/geo/viewport';
import { spacing } from '../../theme';
import { SEAMARK_CREDIT } from '../chart/chartCredit';
import { MapCaption } from './MapCaption';

/** The strip above the map's bottom padding that holds Google's logo and the credits. */
export const CREDITS_STRIP_HEIGHT = 36;
const GOOGLE_LOGO_WIDTH = 84;

interface MapCreditsProps {
  padding: Insets;
  isOutsideChart: boolean;
  hasSeamarkTiles: boolean;
  /** Drawn between Google's logo and the credits. */
  children?: ReactNode;
}

export function MapCredits({
  padding,
  isOutsideChart,
  hasSeamarkTiles,
  children,
}: MapCreditsProps): ReactElement {
  const text = compact([
    hasSeamarkTiles && SEAMARK_CREDIT,
    isOutsideChart ? 'No chart data here' : 'Not for navigation',
  ]).join('\n');
  return (
    <View style={[styles.paddedArea, padding]}>
      {children}
      <MapCaption text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  paddedArea: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingLeft: GOOGLE_LOGO_WIDTH,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
});
