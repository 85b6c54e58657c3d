import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '../../contexts/ReducedMotionContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import { radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 240;
const DISMISS_DRAG_DISTANCE = 80;
/** Fills the tallest phone, so that the panel opens at its final height. */
const INITIAL_ROW_COUNT = 16;

export interface SheetPanelProps {
  children: ReactNode;
  /** A virtualized list below `children`. Each element needs a `key`. */
  rows?: ReactElement[];
  title?: string;
  /** Called by a downward drag of the handle, and by the close button beside `title`. */
  onClose?: () => void;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** Pass false above the tab bar, which already covers the bottom inset. */
  hasBottomInset?: boolean;
  onLayout?: ViewProps['onLayout'];
  style?: StyleProp<ViewStyle>;
}

function animateToOrigin(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** The rounded panel that slides up from the bottom. It scrolls when its parent limits its height. */
export function SheetPanel({
  children,
  rows,
  title,
  onClose,
  footer,
  hasBottomInset = true,
  onLayout,
  style,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasBottomInset ? insets.bottom : 0;
  const entryOffset = useIsMotionReduced() ? 0 : ENTRY_OFFSET;
  const [translateY] = useState(() => new Animated.Value(entryOffset));
  const [viewportHeight, handleViewportLayout] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > viewportHeight;
  const dragGesture = usePanGesture({
    enabled: onClose !== undefined,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => translateY.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      animateToOrigin(translateY);
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose?.();
      }
    },
  });

  useEffect(() => animateToOrigin(translateY), [translateY]);

  const contentStyle = [styles.content, Boolean(footer) && styles.contentAboveFooter];
  const scrollProps: ScrollViewProps = {
    bounces: false,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    onLayout: handleViewportLayout,
    onContentSizeChange: (_width, height) => setContentHeight(height),
    style: styles.scroll,
  };

  return (
    <Animated.View
      onLayout={onLayout}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom, transform: [{ translateY }] },
        style,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, onClose && { backgroundColor: colors.outlineStrong }]} />
          {title !== undefined && (
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
            </View>
          )}
        </View>
      </GestureDetector>
      {rows ? (
        <FlatList
          {...scrollProps}
          data={rows}
          initialNumToRender={INITIAL_ROW_COUNT}
          renderItem={({ item }) => <View style={styles.row}>{item}</View>}
          ListHeaderComponent={<View style={styles.stack}>{children}</View>}
          contentContainerStyle={contentStyle}
        />
      ) : (
        <ScrollView {...scrollProps} contentContainerStyle={[contentStyle, styles.stack]}>
          {children}
        </ScrollView>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, isOverflowing && { borderColor: colors.outline }]}>
          {footer}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  stack: { gap: spacing.md },
  row: { paddingTop: spacing.xs },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
});
