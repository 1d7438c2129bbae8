import { distanceKm } from '@rumfa/contract/addresses/distance';
import type { Place } from '@rumfa/contract/addresses/endpoints';
import type { Point } from '@rumfa/contract/core/fields';
import { foldForSearch } from '@rumfa/contract/core/words';

import neighbourhoods from './neighbourhoods.json' with { type: 'json' };
import towns from './towns.json' with { type: 'json' };

const MOST_SUGGESTIONS = 8;

const wordsOf = (phrase: string): string[] => foldForSearch(phrase).match(/[a-z0-9]+/g) ?? [];

function placesIn(
  byRegion: Record<string, Record<string, number[]>>,
  approximate: boolean,
): Place[] {
  return Object.entries(byRegion).flatMap(([region, byName]) =>
    Object.entries(byName).map(([name, [lat = 0, lng = 0]]) => ({
      name,
      region,
      lat,
      lng,
      approximate,
    })),
  );
}

const PLACES = [...placesIn(neighbourhoods, true), ...placesIn(towns, false)].map((place) => ({
  ...place,
  nameWords: wordsOf(place.name),
  regionWords: wordsOf(place.region),
}));

/** Ranks by matching words, so that a whole address such as "12 Allen Avenue, Ikeja" works too. */
export function searchPlaces(search: string): Place[] {
  const typed = wordsOf(search);
  const match = (words: string[], word: string, index: number): number => {
    if (words.includes(word)) return 1;
    const stillTyping = index === typed.length - 1;
    return stillTyping && words.some((known) => known.startsWith(word)) ? 0.7 : 0;
  };
  const score = (words: string[]): number =>
    typed.reduce((sum, word, index) => sum + match(words, word, index), 0);

  return PLACES.map((place) => ({
    place,
    rank: 2 * score(place.nameWords) + score(place.regionWords),
  }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank || a.place.nameWords.length - b.place.nameWords.length)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ place }) => place);
}

export function nearestPlace(to: Point): Place {
  return PLACES.reduce((best, place) =>
    distanceKm(place, to) < distanceKm(best, to) ? place : best,
  );
}
