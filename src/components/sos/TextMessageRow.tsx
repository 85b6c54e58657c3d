import type { ReactElement } from 'react';

import { formatSosTextMessage } from '../../../domain/sos/sosMessages';
import type { User } from '../../../domain/user/user';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../store/hooks';
import { selectLatestFix } from '../../store/slices/locationSlice';
import { selectUser } from '../../store/slices/sessionSlice';
import { ListRow } from '../common';

interface TextMessageRowProps {
  note: string | null;
}

export function TextMessageRow({ note }: TextMessageRowProps): ReactElement | null {
  const { sharing } = useServices();
  const user = useAppSelector(selectUser);
  const fix = useAppSelector(selectLatestFix);
  const { runAction: shareMessage, errorMessage } = useAsyncAction((sender: User) =>
    sharing.shareText(formatSosTextMessage(sender, note, fix, Date.now())),
  );

  if (user === null) {
    return null;
  }
  return (
    <ListRow
      icon="sms"
      title="Text your position"
      subtitle={errorMessage ?? 'A text arrives even if their app is closed'}
      onPress={() => shareMessage(user)}
    />
  );
}
