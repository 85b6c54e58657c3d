import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getInitials } from '../../../domain/format/text';
import { getAvatarColor, lightColors } from '../../theme';
import { markerColors } from '../../theme/chartColors';
import { AppText } from '../common';
import type { MarkerContent } from './markerContent';

export const CREW_SYMBOL_SIZE = 60;

const HEADING_POINTER_PATH = 'M0 -28.5L9 -16H-9Z';

interface CrewBoatSymbolProps {
  userId: string;
  content: MarkerContent;
}

export function CrewBoatSymbol({ userId, content }: CrewBoatSymbolProps): ReactElement {
  const fill = content.isStale ? markerColors.stale : getAvatarColor(userId);
  return (
    <View style={styles.symbol}>
      <View>
        <Svg width={CREW_SYMBOL_SIZE} height={CREW_SYMBOL_SIZE} viewBox="-30 -30 60 60">
          <Circle cy={1} r={22} fill={lightColors.textPrimary} fillOpacity={0.18} />
          {content.headingDeg !== null && (
            <Path
              d={HEADING_POINTER_PATH}
              transform={`rotate(${content.headingDeg})`}
              fill={fill}
              stroke={markerColors.outline}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          )}
          <Circle r={19} fill={fill} stroke={markerColors.outline} strokeWidth={3} />
        </Svg>
      </View>
      <AppText
        variant="label"
        color="onBrand"
        isBold
        allowFontScaling={false}
        style={styles.initials}
      >
        {getInitials(content.displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { position: 'absolute' },
  symbol: { alignItems: 'center', justifyContent: 'center' },
});
