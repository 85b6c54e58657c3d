import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string | null;
}

/** Shows and announces why a request failed. Renders nothing for a null `message`. */
export function ErrorNotice({ message }: ErrorNoticeProps): ReactElement | null {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message === null ? null : <Notice icon="error-outline" message={message} />;
}
