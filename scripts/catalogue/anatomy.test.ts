import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

import { cautionsOf } from './cautions';
import { loadAllSources } from './loadSources';
import { subjectsOf } from './subjects';

const CHECKER = require.resolve('@/scripts/illustration/solver/checkPostures');

async function check(subjects) {
  const run = promisify(execFile)(process.execPath, ['--import', 'tsx', CHECKER]);
  run.child.stdin.end(JSON.stringify(subjects));
  return JSON.parse((await run).stdout);
}

// What the solved body shows, and the conditions that must then carry a caution.
const CONDITIONS_OF_LOAD = {
  'head below heart': ['glaucoma', 'high-blood-pressure', 'heart'],
  'on one foot': ['balance', 'pregnancy'],
  kneeling: ['knee'],
  'knee folded': ['knee'],
  'on the back': ['pregnancy'],
  'on the belly': ['pregnancy', 'hernia'],
  'on the hands': ['wrist', 'shoulder'],
  'arm overhead': ['shoulder'],
};

const sources = loadAllSources();
const postures = sources.flatMap(subjectsOf).filter(({ kind }) => kind === 'posture');
const floating = { ...postures[0], name: 'floating', shape: { camera: { turn: 0, tilt: 0 } } };

let reports;
beforeAll(async () => {
  const count = Math.min(4, availableParallelism());
  const shares = Array.from({ length: count }, (_, share) =>
    [...postures, floating].filter((_, index) => index % count === share)
  );
  reports = new Map((await Promise.all(shares.map(check))).flat());
}, 600_000);

test.each(postures.map(({ name }) => name))('%s meets its facts with a human body', (name) => {
  expect(reports.get(name).faults).toEqual([]);
});

test('a faulty posture is reported', () => {
  expect(reports.get('floating').faults).toEqual(['Nothing rests on the mat.']);
});

test.each(sources.filter((source) => 'posture' in source))(
  '$id has a caution for all that its picture shows',
  (source) => {
    const covered = cautionsOf(source).map(({ condition }) => condition);
    const missing = reports
      .get(source.id)
      .loads.flatMap((load) =>
        CONDITIONS_OF_LOAD[load]
          .filter((condition) => !covered.includes(condition))
          .map((condition) => `${load}: ${condition}`)
      );
    expect(missing).toEqual([]);
  }
);

test.each([
  ['mountain', []],
  ['downward-dog', ['head below heart', 'on the hands', 'arm overhead']],
  ['tree', ['on one foot']],
  ['thunderbolt', ['kneeling', 'knee folded']],
  ['corpse', ['on the back']],
  ['sphinx', ['on the belly']],
])('%s shows %j', (id, loads) => {
  expect(reports.get(id).loads).toEqual(loads.length ? expect.arrayContaining(loads) : []);
});

test('no caution names a side, since it is read for both', () => {
  const sided = sources
    .flatMap(cautionsOf)
    .filter(({ advice }) => /\b(left|right)\b/i.test(advice));
  expect(sided).toEqual([]);
});
