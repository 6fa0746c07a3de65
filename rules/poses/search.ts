import Fuse from 'fuse.js/basic';

import type { Pose } from '@/types/pose';

import { soundOf, withDigits, withoutFillers, wordsOf } from './words';

export interface SearchResult {
  /** Best first. */
  poses: readonly Pose[];
  /** Nothing matched directly, so these are only spelt like the query. */
  nearMiss: boolean;
}

interface Phrase {
  words: string[];
  joined: string;
  /** Added to the rank: an alias, or a query with words left out, counts for a little less. */
  penalty: number;
}

interface Entry {
  pose: Pose;
  names: Phrase[];
  sound: string;
}

const RANK = { whole: 0, start: 2, wordStarts: 4, insideWord: 6, sound: 8, none: Infinity };
const SHORTEST_INSIDE_WORD = 3;
const SHORTEST_GUESS = 5;
const NEAR_MISS = { keys: ['names.joined'], threshold: 0.26, ignoreLocation: true };
const MOST_NEAR_MISSES = 6;

/** The words as written and, where that differs, with "II" or "two" as a digit. */
function phrasesOf(words: string[], penalty: number): Phrase[] {
  const [written, numbered] = [words, withDigits(words)].map((form) => ({
    words: form,
    joined: form.join(''),
    penalty,
  }));
  if (words.length === 0) return [];
  return written.joined === numbered.joined ? [written] : [written, numbered];
}

function entryOf(pose: Pose): Entry {
  const names = [
    ...[pose.nameEnglish, pose.nameSanskrit].flatMap((name) => phrasesOf(wordsOf(name), 0)),
    ...pose.aliases.flatMap((alias) => phrasesOf(wordsOf(alias), 1)),
  ];
  return { pose, names, sound: soundOf(wordsOf(pose.nameSanskrit)) };
}

function rankName(name: Phrase, query: Phrase): number {
  if (name.joined === query.joined) return RANK.whole;
  if (name.joined.startsWith(query.joined)) return RANK.start;
  if (query.words.every((typed) => name.words.some((word) => word.startsWith(typed)))) {
    return RANK.wordStarts;
  }
  const longEnough = query.joined.length >= SHORTEST_INSIDE_WORD;
  return longEnough && name.words.some((word) => word.includes(query.joined))
    ? RANK.insideWord
    : RANK.none;
}

function rankEntry(entry: Entry, queries: Phrase[], sound: string): number {
  let best = sound.length >= SHORTEST_GUESS && entry.sound.includes(sound) ? RANK.sound : RANK.none;
  for (const name of entry.names) {
    for (const query of queries) {
      best = Math.min(best, rankName(name, query) + name.penalty + query.penalty);
    }
  }
  return best;
}

/** Makes a search over these poses. Its indexes are built at the first query that needs them. */
export function createPoseSearch(poses: readonly Pose[]): (query: string) => SearchResult {
  let entries: Entry[] | undefined;
  let spellings: Fuse<Entry> | undefined;

  return (query) => {
    if (query.trim() === '') return { poses, nearMiss: false };
    entries ??= poses.map(entryOf);

    const words = wordsOf(query);
    const meant = withoutFillers(words);
    const queries = [
      ...phrasesOf(words, 0),
      ...(meant.length < words.length ? phrasesOf(meant, 0.5) : []),
    ];
    const sound = soundOf(meant);
    const direct = entries
      .map((entry) => ({ pose: entry.pose, rank: rankEntry(entry, queries, sound) }))
      .filter(({ rank }) => rank !== RANK.none)
      .sort((a, b) => a.rank - b.rank)
      .map(({ pose }) => pose);

    const spelling = meant.join('');
    if (direct.length > 0 || spelling.length < SHORTEST_GUESS) {
      return { poses: direct, nearMiss: false };
    }
    spellings ??= new Fuse(entries, NEAR_MISS);
    const near = spellings.search(spelling, { limit: MOST_NEAR_MISSES });
    return { poses: near.map(({ item }) => item.pose), nearMiss: near.length > 0 };
  };
}
