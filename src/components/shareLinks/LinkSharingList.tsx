import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList, ListRow } from '../common';
import { LinkRow } from './LinkRow';
import { LinksLoadState } from './LinksLoadState';
import { useActiveLinks } from './useActiveLinks';

/** The active links, for "Who can see me". */
export function LinkSharingList(): ReactElement {
  const navigation = useNavigation();
  const { links, now } = useActiveLinks();
  return (
    <CardList>
      {links.length === 0 && (
        <LinksLoadState>
          <ListRow
            icon="link"
            title="No active links"
            subtitle="A link lets anyone follow your trip."
            onPress={() => navigation.navigate('ShareLinks')}
          />
        </LinksLoadState>
      )}
      {links.map(link => (
        <LinkRow key={link.id} link={link} now={now} />
      ))}
    </CardList>
  );
}
