import { memoize, range } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { calculateDistanceM } from '../geo/geodesy';
import { getPlace, type Gazetteer } from './gazetteer';
import type { Place, PlaceSearch } from './place';
import { expandWord, tokenizeName } from './searchTerms';

const MAX_RESULTS = 10;
const MAX_QUERY_WORDS = 8;
const MIN_TYPO_WORD_LENGTH = 4;
/** Differences between distances below this hardly affect the ranking. */
const LOCAL_DISTANCE_M = 10_000;

/** The lowest total cost ranks first. Ten times the distance adds a cost of 1. */
const COSTS = { exactWord: 0, extraWord: 0.3, prefix: 0.7, kindOrRegion: 1, typo: 2.2 };

type TermIndex = SearchableMap<number[]>;

/** Levenshtein distance counts two swapped letters as two edits, so they are looked up apart. */
function listTranspositions(word: string): string[] {
  return range(word.length - 1).map(
    index => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** Returns the cost of the best match of `word` in each name that has one, by place index. */
function matchWord(termIndex: TermIndex, word: string): Map<number, number> {
  const costs = new Map<number, number>();
  function setCosts(postings: Iterable<number[] | undefined>, cost: number): void {
    for (const placeIndexes of postings) {
      placeIndexes?.forEach(placeIndex => costs.set(placeIndex, cost));
    }
  }

  // Each step overwrites the higher costs of the steps before it.
  if (word.length >= MIN_TYPO_WORD_LENGTH) {
    setCosts(
      Array.from(termIndex.fuzzyGet(word, 1).values(), ([placeIndexes]) => placeIndexes),
      COSTS.typo,
    );
    setCosts(
      listTranspositions(word).map(term => termIndex.get(term)),
      COSTS.typo,
    );
  }
  setCosts(termIndex.atPrefix(word).values(), COSTS.prefix);
  setCosts(
    expandWord(word).map(term => termIndex.get(term)),
    COSTS.exactWord,
  );
  return costs;
}

/**
 * Returns a search function. The first word of a query must match a place's name, and each other
 * word its name, kind or region, as in `berkeley marina` and `portland maine`.
 */
export function createPlaceSearch(gazetteer: Gazetteer): (search: PlaceSearch) => Place[] {
  const termIndex: TermIndex = SearchableMap.from(gazetteer.postings);
  const getRegionWords = memoize((regionIndex: number) => {
    const [region, regionCode] = gazetteer.regions[regionIndex];
    return tokenizeName(`${region} ${regionCode}`);
  });

  function matchKindOrRegion(placeIndex: number, word: string): number {
    const regionWords = getRegionWords(gazetteer.regionIndexes[placeIndex]);
    const isMatch =
      word === gazetteer.kinds[placeIndex] ||
      regionWords.some(regionWord => regionWord.startsWith(word));
    return isMatch ? COSTS.kindOrRegion : Infinity;
  }

  function calculateDistanceCost(placeIndex: number, near: PlaceSearch['near']): number {
    return near === null
      ? 0
      : Math.log10(
          1 + calculateDistanceM(near, getPlace(gazetteer, placeIndex)) / LOCAL_DISTANCE_M,
        );
  }

  return ({ query, near }) => {
    const words = tokenizeName(query).slice(0, MAX_QUERY_WORDS);
    const nameCosts = words.map(word => matchWord(termIndex, word));
    const matches: { placeIndex: number; cost: number }[] = [];

    for (const placeIndex of nameCosts.at(0)?.keys() ?? []) {
      const textCost = words.reduce(
        (total, word, wordIndex) =>
          total + (nameCosts[wordIndex].get(placeIndex) ?? matchKindOrRegion(placeIndex, word)),
        COSTS.extraWord * Math.max(gazetteer.wordCounts[placeIndex] - words.length, 0),
      );
      if (textCost < Infinity) {
        matches.push({ placeIndex, cost: textCost + calculateDistanceCost(placeIndex, near) });
      }
    }
    return matches
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_RESULTS)
      .map(({ placeIndex }) => getPlace(gazetteer, placeIndex));
  };
}
