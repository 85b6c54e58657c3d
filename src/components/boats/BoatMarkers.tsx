import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectBoatLayout } from '../../store/slices/boatLayout';
import { BoatMarker } from './BoatMarker';
import { ClusterMarker } from './ClusterMarker';

export function BoatMarkers(): ReactElement {
  const { singleUserIds, clusters } = useAppSelector(selectBoatLayout, isEqual);
  return (
    <>
      {clusters.map(cluster => (
        <ClusterMarker key={cluster.userIds[0]} cluster={cluster} />
      ))}
      {singleUserIds.map(userId => (
        <BoatMarker key={userId} userId={userId} />
      ))}
    </>
  );
}
