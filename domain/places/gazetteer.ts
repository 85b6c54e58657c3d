import type { ChartPlace } from '../charts/chartFeatures';
import type { Place } from './place';
import { expandWord, tokenizeName } from './searchTerms';

export const GAZETTEER_FILE_PATH = 'gazetteer/gazetteer.json';

/**
 * Places as parallel arrays, which are smaller than one object for each place.
 * Names are tokenized at build time, so that a cold start does not repeat that work.
 */
export interface Gazetteer {
  names: string[];
  kinds: ChartPlace['kind'][];
  lats: number[];
  lons: number[];
  wordCounts: number[];
  regionIndexes: number[];
  /** Each distinct region once. */
  regions: [region: string, regionCode: string][];
  /** Each search term with the indexes of the places whose name has it. */
  postings: [term: string, placeIndexes: number[]][];
}

export interface GazetteerEntry extends Place {
  /** An abbreviation that a query may use for the region, such as `NY`. */
  regionCode: string;
}

export function createGazetteer(places: GazetteerEntry[]): Gazetteer {
  const regions = [...new Map(places.map(({ region, regionCode }) => [region, regionCode]))];
  const regionIndexByName = Object.fromEntries(regions.map(([region], index) => [region, index]));
  const nameWords = places.map(({ name }) => tokenizeName(name));
  const postings = new Map<string, number[]>();
  nameWords.forEach((words, placeIndex) => {
    for (const term of new Set(words.flatMap(expandWord))) {
      const placeIndexes = postings.get(term) ?? [];
      placeIndexes.push(placeIndex);
      postings.set(term, placeIndexes);
    }
  });
  return {
    names: places.map(({ name }) => name),
    kinds: places.map(({ kind }) => kind),
    lats: places.map(({ lat }) => lat),
    lons: places.map(({ lon }) => lon),
    wordCounts: nameWords.map(words => words.length),
    regionIndexes: places.map(({ region }) => regionIndexByName[region]),
    regions,
    postings: [...postings],
  };
}

export function getPlace(gazetteer: Gazetteer, placeIndex: number): Place {
  return {
    name: gazetteer.names[placeIndex],
    kind: gazetteer.kinds[placeIndex],
    lat: gazetteer.lats[placeIndex],
    lon: gazetteer.lons[placeIndex],
    region: gazetteer.regions[gazetteer.regionIndexes[placeIndex]][0],
  };
}
