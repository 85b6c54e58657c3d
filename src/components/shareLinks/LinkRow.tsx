import type { ReactElement } from 'react';

import { formatClockTime } from '../../../domain/format/time';
import { formatTimeLeft } from '../../../domain/shareLinks/shareLink';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAppDispatch } from '../../store/hooks';
import type { LocalShareLink } from '../../store/slices/shareLinksSlice';
import { revokeShareLink } from '../../store/thunks/shareLinksThunks';
import { Button, ListRow } from '../common';

interface LinkRowProps {
  link: LocalShareLink;
  now: number;
}

/** A link's time left and its Revoke button. */
export function LinkRow({ link, now }: LinkRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const endTime = formatClockTime(link.expiresAt, now);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this link?',
      message: 'Everyone who has it stops seeing your trip. You can’t turn it back on.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(revokeShareLink(link.id));
    }
  }

  if (link.isRevocationPending) {
    return (
      <ListRow
        icon="schedule"
        tone="warning"
        title="Revoke pending"
        subtitle="The link still works until Sternlight confirms it."
      />
    );
  }
  return (
    <ListRow
      icon="link"
      title={formatTimeLeft(link.expiresAt, now)}
      subtitle={`Ends ${endTime}`}
      trailing={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the link that ends ${endTime}`}
          variant="dangerOutline"
          isCompact
          onPress={confirmRevocation}
        />
      }
    />
  );
}
