import type { ReactElement } from 'react';

import { CardList, Icon, ListRow, Screen, type IconName } from '../../components/common';
import { useOpenLink } from '../../hooks/useOpenLink';

const CREDITS: { icon: IconName; title: string; subtitle: string; url: string }[] = [
  {
    icon: 'map',
    title: 'Charts',
    subtitle:
      'Derived from NOAA Office of Coast Survey ENC data, charts.noaa.gov. Not official. Not for navigation.',
    url: 'https://charts.noaa.gov',
  },
  {
    icon: 'flag',
    title: 'Seamarks',
    subtitle: '© OpenSeaMap and OpenStreetMap contributors, CC BY-SA 2.0.',
    url: 'https://www.openseamap.org',
  },
  {
    icon: 'thunderstorm',
    title: 'Weather alerts',
    subtitle: 'National Weather Service.',
    url: 'https://www.weather.gov',
  },
  {
    icon: 'waves',
    title: 'Wind and waves',
    subtitle: 'NOAA National Data Buoy Center.',
    url: 'https://www.ndbc.noaa.gov',
  },
  {
    icon: 'place',
    title: 'Town names',
    subtitle: 'GeoNames, CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'public',
    title: 'Coastline in trip links',
    subtitle: 'Natural Earth, public domain.',
    url: 'https://www.naturalearthdata.com',
  },
  {
    icon: 'satellite-alt',
    title: 'Road map and satellite',
    subtitle: 'Google Maps.',
    url: 'https://www.google.com/help/legalnotices_maps/',
  },
];

export function DataCreditsScreen(): ReactElement {
  const openLink = useOpenLink();
  return (
    <Screen title="Data credits">
      <CardList>
        {CREDITS.map(({ url, ...rowProps }) => (
          <ListRow
            key={url}
            {...rowProps}
            trailing={<Icon name="open-in-new" size={20} color="primary" />}
            onPress={() => openLink(url)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
