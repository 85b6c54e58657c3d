import type { ReactElement } from 'react';

export function SosBar(): ReactElement | null {
  return null;
}
