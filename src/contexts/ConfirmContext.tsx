import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type Confirmation } from '../components/common/ConfirmDialog';
import { ModalBackground } from '../components/common/ModalBackground';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirm was called outside a ConfirmProvider')),
);

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({ children }: ConfirmProviderProps): ReactElement {
  const navigation = useNavigation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(confirmation => {
    Keyboard.dismiss();
    return new Promise(resolve => setPending({ confirmation, resolve }));
  }, []);

  const handleAnswer = useCallback(
    (isConfirmed: boolean) => {
      pending?.resolve(isConfirmed);
      setPending(null);
    },
    [pending],
  );

  // Navigation cancels the dialog, so that it never covers an incoming SOS.
  useEffect(
    () => navigation.addListener('state', () => handleAnswer(false)),
    [navigation, handleAnswer],
  );

  return (
    <ConfirmContext value={requestConfirmation}>
      <ModalBackground isCovered={pending !== null}>{children}</ModalBackground>
      {pending && <ConfirmDialog {...pending.confirmation} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}
