import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Hides `children` from TalkBack and VoiceOver while a sheet or dialog covers them.
 * `accessibilityViewIsModal` on the sheet would work only on iOS.
 */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  return (
    // A collapsable view would reparent its native children whenever `aria-hidden` changes.
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
