import type { ReactElement } from 'react';

import type { CrewMember } from '../../../domain/crew/crew';
import { formatList } from '../../../domain/format/text';
import { Notice } from '../common';

interface PendingRemovalNoticeProps {
  members: CrewMember[];
}

export function PendingRemovalNotice({ members }: PendingRemovalNoticeProps): ReactElement {
  const names = formatList(members.map(({ displayName }) => displayName));
  return (
    <Notice
      icon="schedule"
      title="Pending."
      message={`Removing ${names} takes effect as soon as Sternlight confirms it.`}
    />
  );
}
