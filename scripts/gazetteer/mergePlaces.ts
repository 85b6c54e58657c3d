import { around } from 'geokdbush';

import type { ChartPlace } from '../../domain/charts/chartFeatures';
import type { GazetteerEntry } from '../../domain/places/gazetteer';
import { PLACE_NAME_MAX_LENGTH } from '../../domain/places/place';
import { tokenizeName } from '../../domain/places/searchTerms';
import { createSpatialIndex } from '../../domain/places/spatialIndex';

/** A chart names a whole built-up area after one town, so its label can be far from that town. */
const DUPLICATE_TOWN_RADIUS_KM = 50;

function isSameName(left: string, right: string): boolean {
  return tokenizeName(left).join(' ') === tokenizeName(right).join(' ');
}

/** Gives each chart place the region of its nearest town, and drops charted copies of `towns`. */
export function mergePlaces(chartPlaces: ChartPlace[], towns: GazetteerEntry[]): GazetteerEntry[] {
  const townIndex = createSpatialIndex(
    towns.map(({ lat }) => lat),
    towns.map(({ lon }) => lon),
  );

  function isListedTown({ name, kind, lat, lon }: ChartPlace): boolean {
    return (
      kind === 'town' &&
      around(townIndex, lon, lat, Infinity, DUPLICATE_TOWN_RADIUS_KM).some(index =>
        isSameName(towns[index].name, name),
      )
    );
  }

  function addRegion(place: ChartPlace): GazetteerEntry {
    const [nearestIndex] = around(townIndex, place.lon, place.lat, 1);
    const { name, region, regionCode } = towns[nearestIndex];
    const [stateName] = region.split(', ');
    return { ...place, region: `Near ${name}, ${stateName}`, regionCode };
  }

  const chartEntries = chartPlaces.filter(place => !isListedTown(place)).map(addRegion);
  return [...chartEntries, ...towns].filter(({ name }) => name.length <= PLACE_NAME_MAX_LENGTH);
}
