import type { ReactElement } from 'react';

import type { OwnSosStatus } from '../../../domain/sos/ownSos';
import { Notice } from '../common';

interface OwnSosNoticeProps {
  status: OwnSosStatus;
  refusalMessage: string | null;
}

/** Explains why the SOS is not reaching anyone. Renders nothing while it is. */
export function OwnSosNotice({ status, refusalMessage }: OwnSosNoticeProps): ReactElement | null {
  if (refusalMessage !== null) {
    return (
      <Notice
        tone="danger"
        icon="error-outline"
        title="Your SOS was not accepted."
        message={`${refusalMessage} Trying again every 10 seconds.`}
      />
    );
  }
  switch (status) {
    case 'undelivered':
      return (
        <Notice
          tone="danger"
          icon="sync-problem"
          title="Not sent yet."
          message="Trying again every 10 seconds. Keep your phone on."
        />
      );
    case 'disconnected':
      return (
        <Notice
          tone="danger"
          icon="cloud-off"
          title="Sent, but your signal is gone."
          message="Your position and the replies below are not updating."
        />
      );
    case 'expired':
      return (
        <Notice
          tone="danger"
          icon="timer-off"
          title="Your SOS expired after 12 hours."
          message="Nobody is being alerted, and nobody was told that you’re safe."
        />
      );
    default:
      return null;
  }
}
