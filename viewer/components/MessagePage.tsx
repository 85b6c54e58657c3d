import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../src/components/common/AppText';
import { Logo } from '../../src/components/common/Logo';
import { EmergencyAdvice } from './EmergencyAdvice';

interface MessagePageProps {
  children: ReactNode;
}

/** The layout of every state that has no position to show. */
export function MessagePage({ children }: MessagePageProps): ReactElement {
  return (
    <div className="message-page">
      <header className="message-header">
        <Logo size={76} />
        <AppText variant="display" color="onBrand">
          Sternlight
        </AppText>
        <AppText color="onBrandSecondary">Live trip link</AppText>
      </header>
      <section className="message-sheet" aria-live="polite">
        {children}
        <EmergencyAdvice />
      </section>
    </div>
  );
}
