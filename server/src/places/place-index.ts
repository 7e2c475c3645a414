import { minBy, sumBy, uniq } from 'es-toolkit';
import { type Coordinate, createRuler, getDistanceM, toLonLat } from '../common/geometry.js';
import { isInBox } from '../geography/boxes.js';
import type { Place } from './places.schemas.js';
import { createWordScorer, getLocalityWords, getSynonyms, PREFIX_SCORE, splitWords } from './words.js';

const MAX_RESULT_COUNT = 10;
const MAX_QUERY_WORD_COUNT = 8;
/** Two places with one name within this distance are the same place from two sources. */
const DUPLICATE_DISTANCE_M = 3000;
/** A name followed by a town matches places within this distance of the town. */
const TOWN_RADIUS_M = 30_000;

/** People add these words to a name that lacks them, as in "Golden Gardens Park". */
const OPTIONAL_WORDS = new Set([
  'the',
  'beach',
  'park',
  'state',
  'county',
  'lighthouse',
  'ferry',
  'terminal',
  'dock',
  'landing',
  'usa',
  'canada',
]);

// The score of a match is the mean score of the query's words, from 0 to 1, plus the bonuses below.
const LOCALITY_WORD_WEIGHT = 0.6;
const WHOLE_NAME_BONUS = 0.25;
const NEARNESS_BONUS = 0.3;
const HALF_NEARNESS_DISTANCE_M = 100_000;
const BONUSES_BY_KIND: Partial<Record<Place['kind'], number>> = {
  beach: 0.14,
  park: 0.12,
  point: 0.1,
  lighthouse: 0.1,
  town: 0.06,
};

interface Entry {
  place: Place;
  nameWordCount: number;
}

interface Posting {
  entry: Entry;
  isInName: boolean;
}

interface WordMatch {
  score: number;
  isInName: boolean;
}

interface QueryWord {
  isOptional: boolean;
  matches: Map<Entry, WordMatch>;
}

/** An in-memory index of places by the words of their names and localities. */
export class PlaceIndex {
  private readonly placesByName = new Map<string, Place[]>();
  private readonly postingsByWord = new Map<string, Posting[]>();
  private readonly places: Place[] = [];

  /** Skips a place that duplicates an earlier one, so add the best source first. */
  addPlaces(places: Place[]): this {
    for (const place of places) {
      const nameWords = splitWords(place.name);
      const nameKey = nameWords.join(' ');
      const sameNamePlaces = this.placesByName.get(nameKey) ?? [];
      if (sameNamePlaces.some((other) => getDistanceM(other, place) < DUPLICATE_DISTANCE_M)) continue;

      this.placesByName.set(nameKey, [...sameNamePlaces, place]);
      this.places.push(place);
      const entry = { place, nameWordCount: nameWords.length };
      // The joined form matches a name that is typed without its spaces.
      this.addPosting([...nameWords, nameWords.join('')], { entry, isInName: true });
      this.addPosting(getLocalityWords(place.locality ?? ''), { entry, isInName: false });
    }
    return this;
  }

  getPlaces(): readonly Place[] {
    return this.places;
  }

  /** Returns the best matches first. Nearness to `origin` decides between matches of similar quality. */
  searchPlaces(query: string, origin: Coordinate | null): Place[] {
    const words = splitWords(query)
      .slice(0, MAX_QUERY_WORD_COUNT)
      .map((word) => ({ isOptional: OPTIONAL_WORDS.has(word), matches: this.matchWord(word) }));
    const places = rankMatches(words, origin);
    return (places.length > 0 ? places : rankMatchesNearTown(words, origin)).slice(0, MAX_RESULT_COUNT);
  }

  findNearestPlace(coordinate: Coordinate, maxDistanceM: number): Place | null {
    const box = createRuler(coordinate.lat).bufferPoint(toLonLat(coordinate), maxDistanceM);
    const candidates = this.places.filter((place) => isInBox(place, box));
    const nearest = minBy(candidates, (place) => getDistanceM(coordinate, place));
    return nearest && getDistanceM(coordinate, nearest) <= maxDistanceM ? nearest : null;
  }

  private addPosting(words: string[], posting: Posting): void {
    for (const word of uniq(words.flatMap(getSynonyms))) {
      const postings = this.postingsByWord.get(word);
      if (postings) postings.push(posting);
      else this.postingsByWord.set(word, [posting]);
    }
  }

  /** Returns the best match of `typedWord` in each entry that has one. */
  private matchWord(typedWord: string): Map<Entry, WordMatch> {
    const scoreWord = createWordScorer(typedWord);
    const matches = new Map<Entry, WordMatch>();
    for (const [word, postings] of this.postingsByWord) {
      const wordScore = scoreWord(word);
      if (wordScore === 0) continue;
      for (const { entry, isInName } of postings) {
        const score = isInName ? wordScore : wordScore * LOCALITY_WORD_WEIGHT;
        if (score > (matches.get(entry)?.score ?? 0)) matches.set(entry, { score, isInName });
      }
    }
    return matches;
  }
}

/** Returns the places that match every required word, best first. */
function rankMatches(words: QueryWord[], origin: Coordinate | null): Place[] {
  const requiredWords = words.filter(({ isOptional }) => !isOptional);
  const candidates = (minBy(requiredWords, ({ matches }) => matches.size) ?? words[0])?.matches.keys() ?? [];
  return [...candidates]
    .filter((entry) => requiredWords.every(({ matches }) => matches.has(entry)))
    .map((entry) => {
      const entryMatches = words.map(({ matches }) => matches.get(entry));
      return { place: entry.place, score: getScore(entry, entryMatches, origin) };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);
}

/**
 * Reads `words` as a name followed by a nearby town or island that is not the place's own locality,
 * as in "Cabrillo Beach San Pedro". The longest name that has a match wins.
 */
function rankMatchesNearTown(words: QueryWord[], origin: Coordinate | null): Place[] {
  for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount--) {
    const towns = rankMatches(words.slice(nameWordCount), origin)
      .slice(0, MAX_RESULT_COUNT)
      .filter(({ kind }) => kind === 'town' || kind === 'island');
    if (towns.length === 0) continue;
    const places = rankMatches(words.slice(0, nameWordCount), origin).filter((place) =>
      towns.some((town) => getDistanceM(town, place) <= TOWN_RADIUS_M),
    );
    if (places.length > 0) return places;
  }
  return [];
}

function getScore(
  { place, nameWordCount }: Entry,
  matches: (WordMatch | undefined)[],
  origin: Coordinate | null,
): number {
  const meanWordScore = sumBy(matches, (match) => match?.score ?? 0) / matches.length;
  const nameMatches = matches.filter((match) => match?.isInName && match.score >= PREFIX_SCORE);
  const nameFraction = Math.min(1, nameMatches.length / nameWordCount);
  const nearness = origin ? 1 / (1 + getDistanceM(origin, place) / HALF_NEARNESS_DISTANCE_M) : 0;
  return (
    meanWordScore +
    WHOLE_NAME_BONUS * nameFraction +
    NEARNESS_BONUS * nearness +
    (BONUSES_BY_KIND[place.kind] ?? 0)
  );
}
