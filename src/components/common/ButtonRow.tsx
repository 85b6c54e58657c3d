import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

const CELL_PADDING = spacing.md / 2;

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays two buttons out with equal widths, or stacks them when a label needs over half the row. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: CELL_PADDING },
});
