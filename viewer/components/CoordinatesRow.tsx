import { useState, type ReactElement } from 'react';

import { formatCoordinates } from '../../domain/format/coordinates';
import type { Coordinates } from '../../domain/geo/coordinates';
import { SECOND_MS } from '../../domain/time';
import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';

const COPY_MESSAGE_DURATION_MS = 3 * SECOND_MS;

interface CoordinatesRowProps {
  coordinates: Coordinates;
}

export function CoordinatesRow({ coordinates }: CoordinatesRowProps): ReactElement {
  const text = formatCoordinates(coordinates);
  const [copyMessage, setCopyMessage] = useState<string | null>(null);

  async function copyCoordinates(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setCopyMessage('Position copied');
    } catch {
      setCopyMessage('Can’t copy. Select the text instead.');
    }
    setTimeout(() => setCopyMessage(null), COPY_MESSAGE_DURATION_MS);
  }

  return (
    <div className="coordinates-row">
      <div className="text-column">
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          {copyMessage ?? 'Position'}
        </AppText>
        <AppText variant="subheading">{text}</AppText>
      </div>
      <IconButton
        icon="content-copy"
        label="Copy position"
        color="textSecondary"
        onPress={copyCoordinates}
      />
    </div>
  );
}
