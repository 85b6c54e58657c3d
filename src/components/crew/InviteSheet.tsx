import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { isInviteExpired } from '../../../domain/crew/inviteCode';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useServerNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveMembers, selectCrew } from '../../store/slices/crewSlice';
import { requestInviteCode } from '../../store/thunks/crewThunks';
import { AppText, BottomSheet, Button, ErrorNotice, LoadingState } from '../common';
import { InviteCodePanel } from './InviteCodePanel';

interface InviteSheetProps {
  onClose: () => void;
}

/**
 * Shows the user's unexpired code, also offline, and requests one when there is none. It closes
 * when someone joins, which reveals the new member.
 */
export function InviteSheet({ onClose }: InviteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const crew = useAppSelector(selectCrew);
  const now = useServerNow();
  const [openedAt] = useState(now);
  const hasNewMember = useAppSelector(selectActiveMembers).some(
    ({ joinedAt }) => joinedAt !== null && joinedAt > openedAt,
  );
  const hasValidCode = crew !== null && !isInviteExpired(crew, now);
  const request = useAsyncAction(() => dispatch(requestInviteCode({ shouldReplace: false })));
  const requestCode = useEffectEvent(request.runAction);

  useEffect(() => {
    if (!hasValidCode) {
      void requestCode();
    }
  }, [hasValidCode]);

  useEffect(() => {
    if (hasNewMember) {
      onClose();
    }
  }, [hasNewMember, onClose]);

  return (
    <BottomSheet title="Invite to your crew" onClose={onClose}>
      <AppText color="textSecondary">
        They enter this code on their Crew tab. They see your location only if you turn sharing on
        for them.
      </AppText>
      {hasValidCode && <InviteCodePanel crew={crew} />}
      {!hasValidCode && request.errorMessage === null && (
        <LoadingState message="Getting your code…" />
      )}
      {!hasValidCode && request.errorMessage !== null && (
        <>
          <ErrorNotice message={request.errorMessage} />
          <Button label="Try again" onPress={request.runAction} />
        </>
      )}
    </BottomSheet>
  );
}
