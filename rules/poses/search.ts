import Fuse from 'fuse.js/basic';

import { BODY_AREAS, type Pose } from '@/types/pose';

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
  /** Every name and word, each after a space, so that one look rules most entries out. */
  text: string;
  sound: string;
}

interface Spelling {
  pose: Pose;
  name: string;
}

const RANK = { whole: 0, start: 2, wordStarts: 4, insideWord: 6, sound: 8, none: Infinity };
const HARDNESS_PENALTY = { beginner: 0, intermediate: 1.25, advanced: 3.25 };
const SHORTEST_INSIDE_WORD = 3;
const SHORTEST_GUESS = 5;
const NEAR_MISS = { keys: ['name'], threshold: 0.26, ignoreLocation: true, includeScore: true };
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
  const text = names.map(({ words, joined }) => ` ${joined} ${words.join(' ')}`).join('');
  return { pose, names, text, sound: soundOf(wordsOf(pose.nameSanskrit)) };
}

const mayBeInsideWord = (query: Phrase): boolean => query.joined.length >= SHORTEST_INSIDE_WORD;

function rankName(name: Phrase, query: Phrase): number {
  if (name.joined === query.joined) return RANK.whole;
  if (name.joined.startsWith(query.joined)) return RANK.start;
  if (query.words.every((typed) => name.words.some((word) => word.startsWith(typed)))) {
    return RANK.wordStarts;
  }
  return mayBeInsideWord(query) && name.words.some((word) => word.includes(query.joined))
    ? RANK.insideWord
    : RANK.none;
}

function rankEntry(entry: Entry, queries: Phrase[], sound: string): number {
  let best = sound.length >= SHORTEST_GUESS && entry.sound.includes(sound) ? RANK.sound : RANK.none;
  for (const query of queries) {
    if (!entry.text.includes(mayBeInsideWord(query) ? query.words[0] : ` ${query.words[0]}`))
      continue;
    for (const name of entry.names) {
      best = Math.min(best, rankName(name, query) + name.penalty + query.penalty);
    }
  }
  // Only a whole name puts a hard pose above an easy one: "shoulder" must not open on Shoulderstand.
  return best < RANK.start ? best : best + HARDNESS_PENALTY[entry.pose.difficulty];
}

/** Fewest mistakes first and then the shortest name, so "triangel" is Triangle before its variants. */
function nearMisses(spellings: Fuse<Spelling>, typed: string): Pose[] {
  const found = spellings
    .search(typed)
    .sort((a, b) => (a.score ?? 0) - (b.score ?? 0) || a.item.name.length - b.item.name.length);
  return [...new Set(found.map(({ item }) => item.pose))].slice(0, MOST_NEAR_MISSES);
}

/** Makes a search over these poses. Its indexes are built at the first query that needs them. */
export function createPoseSearch(poses: readonly Pose[]): (query: string) => SearchResult {
  let entries: Entry[] | undefined;
  let spellings: Fuse<Spelling> | undefined;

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
    const area = BODY_AREAS.find((name) => [spelling, `${spelling}s`].includes(name));
    if (area) {
      const working = poses.filter(({ bodyAreas }) => bodyAreas.includes(area));
      return { poses: [...new Set([...direct, ...working])], nearMiss: false };
    }
    if (direct.length > 0 || spelling.length < SHORTEST_GUESS) {
      return { poses: direct, nearMiss: false };
    }
    spellings ??= new Fuse(
      entries.flatMap(({ pose, names }) => names.map(({ joined }) => ({ pose, name: joined }))),
      NEAR_MISS
    );
    const near = nearMisses(spellings, spelling);
    return { poses: near, nearMiss: near.length > 0 };
  };
}
