import { format } from 'date-fns';
import { mean } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { useNow } from '../../src/hooks/useNow';

const REFRESH_INTERVAL_MS = 400;
const OPAQUE_COLOR_PATTERN = /^rgb\((\d+), (\d+), (\d+)\)$/;

/** react-native-web ignores `StatusBar`, so the style follows the colour behind the bar. */
function isOverDarkBackground(element: HTMLElement): boolean {
  const { left, top, width } = element.getBoundingClientRect();
  const color = document
    .elementsFromPoint(left + width / 2, top + 1)
    .map(layer => getComputedStyle(layer).backgroundColor.match(OPAQUE_COLOR_PATTERN))
    .find(Boolean);
  return color ? mean(color.slice(1).map(Number)) < 128 : false;
}

interface PhoneStatusBarProps {
  height: number;
}

export function PhoneStatusBar({ height }: PhoneStatusBarProps): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);
  const barRef = useRef<HTMLDivElement>(null);
  const [isLight, setIsLight] = useState(true);

  useEffect(() => setIsLight(isOverDarkBackground(barRef.current!)), [now]);

  return (
    <div
      ref={barRef}
      aria-hidden
      className={isLight ? 'status-bar light' : 'status-bar'}
      style={{ height }}
    >
      <span>{format(now, 'h:mm')}</span>
      <span className="status-icons">{'\ue202\ue1a4'}</span>
    </div>
  );
}
