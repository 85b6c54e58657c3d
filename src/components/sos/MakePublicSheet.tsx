import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { sosMadePublic } from '../../store/slices/sosSlice';
import { AppText, BottomSheet } from '../common';
import { HoldButton } from './HoldButton';

const EXPLANATION = 'Everyone on Sternlight within 5 miles will see your name, note and position.';

interface MakePublicSheetProps {
  onClose: () => void;
}

export function MakePublicSheet({ onClose }: MakePublicSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function makeSosPublic(): void {
    dispatch(sosMadePublic());
    onClose();
  }

  return (
    <BottomSheet
      title="Make it public"
      onClose={onClose}
      footer={
        <HoldButton
          label="Send public SOS"
          confirmationMessage={EXPLANATION}
          onComplete={makeSosPublic}
        />
      }
    >
      <AppText color="textSecondary">{EXPLANATION}</AppText>
    </BottomSheet>
  );
}
