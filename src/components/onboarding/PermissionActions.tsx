import type { ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PermissionName } from '../../services/permissions';
import { useAppDispatch } from '../../store/hooks';
import { requestPermission } from '../../store/slices/deviceSlice';
import { permissionPrompted } from '../../store/slices/preferencesSlice';
import { Button, ErrorNotice } from '../common';

interface PermissionActionsProps {
  name: PermissionName;
  label: string;
}

export function PermissionActions({ name, label }: PermissionActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await dispatch(requestPermission(name));
    dispatch(permissionPrompted(name));
  });
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button label={label} isLoading={isPending} onPress={runAction} />
      <Button
        label="Not now"
        variant="text"
        isCompact
        onPress={() => dispatch(permissionPrompted(name))}
      />
    </>
  );
}
