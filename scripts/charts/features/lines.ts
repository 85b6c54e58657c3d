import { closeRing, uniteRegions } from '../geometry';
import type { Path } from '../geometry';
import type { S57Feature } from '../source/s57';
import type { LineGroup } from './chartContent';
import { filterByClass, getLines, getOutlines, getRegion } from './featureGeometry';
import { isSolidStructure } from './surfaces';

/** Bridges and lanes are charted as adjacent parts, whose shared edges are not drawn. */
function getMergedOutlines(features: S57Feature[]): Path[] {
  return [
    ...features.flatMap(getLines),
    ...uniteRegions(...features.map(getRegion)).map(closeRing),
  ];
}

export function extractLineGroups(features: S57Feature[]): LineGroup[] {
  const piers = filterByClass(features, 'SLCONS', 'PONTON').filter(pier => !isSolidStructure(pier));
  const narrowLand = filterByClass(features, 'LNDARE').flatMap(getLines);
  const lanes = filterByClass(features, 'TSSLPT', 'FAIRWY', 'PRCARE');
  return [
    { kind: 'pier', paths: [...piers.flatMap(getOutlines), ...narrowLand] },
    { kind: 'bridge', paths: getMergedOutlines(filterByClass(features, 'BRIDGE')) },
    { kind: 'restrictedArea', paths: filterByClass(features, 'RESARE').flatMap(getOutlines) },
    { kind: 'foulArea', paths: filterByClass(features, 'OBSTRN', 'WRECKS').flatMap(getOutlines) },
    { kind: 'trafficLane', paths: getMergedOutlines(lanes) },
    { kind: 'ferryRoute', paths: filterByClass(features, 'FERYRT').flatMap(getOutlines) },
    { kind: 'anchorage', paths: filterByClass(features, 'ACHARE').flatMap(getOutlines) },
  ];
}
