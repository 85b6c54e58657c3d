import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { Card, Divider, ListRow } from '../common';
import { LinkRow } from './LinkRow';
import { LinksLoadState } from './LinksLoadState';
import { useActiveLinks } from './useActiveLinks';

/** The active links, for "Who can see me". */
export function LinkSharingList(): ReactElement {
  const navigation = useNavigation();
  const { links, now } = useActiveLinks();
  return (
    <Card isList>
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
      {links.map((link, index) => (
        <Fragment key={link.id}>
          {index > 0 && <Divider />}
          <LinkRow link={link} now={now} />
        </Fragment>
      ))}
    </Card>
  );
}
