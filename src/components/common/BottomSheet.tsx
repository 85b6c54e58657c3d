import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';

import { SheetContext } from '../../contexts/SheetContext';
import { SheetScreen, type SheetScreenProps } from './SheetScreen';

/**
 * A modal sheet above the tab bar, open while mounted. It hides while its screen is not focused,
 * so that it never covers an incoming SOS.
 */
export function BottomSheet(props: SheetScreenProps): ReactElement | null {
  const isFocused = useIsFocused();
  const registerSheet = useContext(SheetContext);

  useEffect(() => (isFocused ? registerSheet() : undefined), [isFocused, registerSheet]);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <SheetScreen {...props} />
    </Portal>
  );
}
