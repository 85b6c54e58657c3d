import type { ReactElement } from 'react';

import { EmptyState, LockedFeatureCard, Screen, SectionLabel } from '../../components/common';
import { LinkCard } from '../../components/shareLinks/LinkCard';
import { LinksLoadState } from '../../components/shareLinks/LinksLoadState';
import { LinkTrackingNotice } from '../../components/shareLinks/LinkTrackingNotice';
import { NewLinkCard } from '../../components/shareLinks/NewLinkCard';
import { useActiveLinks } from '../../components/shareLinks/useActiveLinks';
import { useHasPlus } from '../../hooks/useHasPlus';

export function ShareLinksScreen(): ReactElement {
  const hasPlus = useHasPlus();
  const { links, now } = useActiveLinks();
  return (
    <Screen title="Trip links">
      {hasPlus ? (
        <NewLinkCard />
      ) : (
        <LockedFeatureCard
          feature="shareLinks"
          title="New links need Plus"
          subtitle="Let anyone follow your trip."
        />
      )}
      {links.length === 0 ? (
        <LinksLoadState>
          <EmptyState
            icon="link"
            title="No active links"
            message="A link opens in any browser, with no account. It never shows where you were before you created it."
          />
        </LinksLoadState>
      ) : (
        <>
          <SectionLabel>Active links</SectionLabel>
          {links.map(link => (
            <LinkCard key={link.id} link={link} now={now} />
          ))}
          <LinkTrackingNotice />
        </>
      )}
    </Screen>
  );
}
