import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common';

interface MapCaptionProps {
  text: string;
  /** Drawn below `text`. */
  children?: ReactNode;
}

/** Small text on a background that keeps it readable over any map style. */
export function MapCaption({ text, children }: MapCaptionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.caption, { backgroundColor: colors.surface }]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    opacity: 0.9,
  },
  text: { fontSize: 11, lineHeight: 14 },
});
