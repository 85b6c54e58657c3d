import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';

interface CopyShareButtonsProps {
  clipboardText: string;
  copiedMessage: string;
  shareSheetText: string;
}

export function CopyShareButtons({
  clipboardText,
  copiedMessage,
  shareSheetText,
}: CopyShareButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const shareAction = useAsyncAction(() => sharing.shareText(shareSheetText));

  function copyText(): void {
    sharing.copyText(clipboardText);
    dispatch(showToast(copiedMessage));
  }

  return (
    <>
      <ButtonRow>
        <Button label="Copy" icon="content-copy" variant="outline" onPress={copyText} />
        <Button label="Share" icon="ios-share" variant="tonal" onPress={shareAction.runAction} />
      </ButtonRow>
      <ErrorNotice message={shareAction.errorMessage} />
    </>
  );
}
