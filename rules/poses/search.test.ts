import fc from 'fast-check';

import { CATALOGUE } from '@/services/catalogue';

import { createPoseSearch } from './search';

const search = createPoseSearch(CATALOGUE);
const idsFor = (query) => search(query).poses.map((pose) => pose.id);

test.each([
  ['bhuj', 'cobra'],
  ['BHUJAṄGĀSANA', 'cobra'],
  ['bhujangasan', 'cobra'],
  ['cobra pose', 'cobra'],
  ['cobra p', 'cobra'],
  ['shavasana', 'corpse'],
  ['Śavāsana', 'corpse'],
  ['warrior 2', 'warrior-2'],
  ['warrior two', 'warrior-2'],
  ['Warrior II', 'warrior-2'],
  ['virabhadrasana 1', 'warrior-1'],
  ['down dog', 'downward-dog'],
  ['downward facing', 'downward-dog'],
  ['adho mukh shwanasan', 'downward-dog'],
  ['childs', 'childs-pose'],
  ['child’s pose', 'childs-pose'],
  ['  vrikshaasana ', 'tree'],
  ['chair', 'chair'],
  ['pigeon', 'pigeon'],
  ['gyan', 'jnana-mudra'],
])('"%s" finds %s first, as a direct match', (query, id) => {
  expect(idsFor(query)[0]).toBe(id);
  expect(search(query).nearMiss).toBe(false);
});

test.each([
  ['bujangasna', 'cobra'],
  ['mountian', 'mountain'],
  ['triangel', 'triangle'],
  ['worrior 2', 'warrior-2'],
])('"%s" is a near miss for %s', (query, id) => {
  expect(idsFor(query)[0]).toBe(id);
  expect(search(query).nearMiss).toBe(true);
});

test.each(['zzzz', 'qwerty', 'asdfghjkl', 'xyzzy', 'spaghetti', '12345', '🧘', '.*', '__proto__'])(
  '"%s" finds nothing',
  (query) => expect(idsFor(query)).toEqual([])
);

test.each(['shoulder', 'twist', 'splits', 'side', 'head', 'pigeon', 'frog'])(
  '"%s" does not open on an advanced pose',
  (query) => expect(search(query).poses[0].difficulty).not.toBe('advanced')
);

test('every entry comes first for its own English name, and is found by its other names', () => {
  for (const pose of CATALOGUE) {
    expect(idsFor(pose.nameEnglish)[0]).toBe(pose.id);
    for (const name of [pose.nameSanskrit, ...pose.aliases])
      expect(idsFor(name)).toContain(pose.id);
  }
});

test('a name never drops out of the list while it is being typed', () => {
  const typing = fc.tuple(fc.constantFrom(...CATALOGUE), fc.boolean(), fc.nat());
  fc.assert(
    fc.property(typing, ([pose, sanskrit, cut]) => {
      const name = sanskrit ? pose.nameSanskrit : pose.nameEnglish;
      expect(idsFor(name.slice(0, cut % (name.length + 1)))).toContain(pose.id);
    }),
    { seed: 1, numRuns: 300 }
  );
});

test.each(['hips', 'Hip'])('"%s" finds the poses that work the hips', (query) => {
  expect(createPoseSearch(CATALOGUE)(query).poses).toEqual(
    expect.arrayContaining(CATALOGUE.filter(({ bodyAreas }) => bodyAreas.includes('hips')))
  );
});
