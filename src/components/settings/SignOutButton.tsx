import type { ReactElement } from 'react';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppStore } from '../../store/hooks';
import { selectSignOutWarning } from '../../store/signOutWarning';
import { releaseDeviceAndSignOut } from '../../store/thunks/accountThunks';
import { Button, ErrorNotice } from '../common';

export function SignOutButton(): ReactElement {
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const { runAction, isPending, errorMessage } = useAsyncAction(() =>
    store.dispatch(releaseDeviceAndSignOut()),
  );

  async function handlePress(): Promise<void> {
    const warning = selectSignOutWarning(store.getState());
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: warning ?? 'This phone will stop sharing your position and receiving SOS alerts.',
      confirmLabel: warning === null ? 'Sign out' : 'Sign out anyway',
      isDestructive: warning !== null,
    });
    if (isConfirmed) {
      await runAction();
    }
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label="Sign out"
        icon="logout"
        variant="outline"
        isLoading={isPending}
        onPress={handlePress}
      />
    </>
  );
}
