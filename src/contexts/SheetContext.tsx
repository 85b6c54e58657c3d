import { PortalProvider } from '@gorhom/portal';
import { noop } from 'es-toolkit';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ModalBackground } from '../components/common/ModalBackground';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

export const SheetContext = createContext<RegisterSheet>(() => noop);

interface SheetProviderProps {
  children: ReactNode;
}

/** Renders each open `BottomSheet` above `children`. */
export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback<RegisterSheet>(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <PortalProvider>
        <ModalBackground isCovered={openSheetCount > 0}>{children}</ModalBackground>
      </PortalProvider>
    </SheetContext>
  );
}
