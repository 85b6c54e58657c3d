import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface TopBarLayoutProps {
  /** Pads itself with the top inset, or renders nothing. */
  bar: ReactNode;
  children: ReactNode;
}

/** Stacks `bar` above `children`, whose top inset shrinks by the bar's height. */
export function TopBarLayout({ bar, children }: TopBarLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...insets, top: Math.max(insets.top - barHeight, 0) }),
    [insets, barHeight],
  );

  return (
    <>
      <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>{bar}</View>
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
