import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim } from './Scrim';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetScreenProps extends SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Leaves the screen behind the sheet undimmed. */
  isBackdropClear?: boolean;
}

/** A modal sheet that fills its parent: the body of a route with `SHEET_OPTIONS`. */
export function SheetScreen({ isBackdropClear, ...props }: SheetScreenProps): ReactElement {
  return (
    <Scrim
      label={props.title}
      onDismiss={props.onClose}
      isClear={isBackdropClear}
      style={styles.scrim}
    >
      <SheetPanel {...props} />
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', overflow: 'hidden' },
});
