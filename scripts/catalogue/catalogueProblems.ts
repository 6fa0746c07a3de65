import { isMudra, type Source } from './source';
import { subjectsOf } from './subjects';
import { wordProblems } from './wordProblems';

export function linkProblems(source: Source, ids: string[]): string[] {
  const links = {
    'easier.poseId': source.easier.poseId ?? null,
    ...(!isMudra(source) && { startsFrom: source.startsFrom, counterPose: source.counterPose }),
  };
  return Object.entries(links).flatMap(([field, id]) => {
    if (id === null) return [];
    if (id === source.id) return [`${field} points at the entry itself`];
    return ids.includes(id) ? [] : [`${field} "${id}" is not in the catalogue`];
  });
}

function repeats(what: string, values: [owner: string, value: unknown][]): string[] {
  const firstOwners = new Map<string, string>();
  return values.flatMap(([owner, value]) => {
    const key = JSON.stringify(value);
    const first = firstOwners.get(key);
    if (first !== undefined) return [`${owner}: has the same ${what} as ${first}`];
    firstOwners.set(key, owner);
    return [];
  });
}

/** Bad words, broken links and repeats across the whole catalogue, each led by its entry's id. */
export function catalogueProblems(sources: Source[]): string[] {
  const ids = sources.map((source) => source.id);
  const repeatsOf = (what: string, field: keyof Source): string[] =>
    repeats(
      what,
      sources.map((source) => [source.id, source[field]])
    );
  return [
    ...sources.flatMap((source) =>
      [...wordProblems(source), ...linkProblems(source, ids)].map((text) => `${source.id}: ${text}`)
    ),
    ...repeatsOf('id', 'id'),
    ...repeatsOf('English name', 'nameEnglish'),
    ...repeatsOf('steps', 'steps'),
    ...repeats(
      'picture',
      sources.flatMap(subjectsOf).map(({ name, shape }) => [name, shape])
    ),
  ];
}
