import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim } from './Scrim';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetScreenProps extends SheetPanelProps {
  title: string;
  onClose: () => void;
}

/** A modal sheet that fills its parent: the body of a route with `SHEET_OPTIONS`. */
export function SheetScreen(props: SheetScreenProps): ReactElement {
  return (
    <Scrim label={props.title} onDismiss={props.onClose} style={styles.scrim}>
      <SheetPanel {...props} />
    </Scrim>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', overflow: 'hidden' },
});
