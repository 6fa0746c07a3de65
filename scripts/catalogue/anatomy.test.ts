import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

import { loadAllSources } from './loadSources';
import { subjectsOf } from './subjects';

const CHECKER = require.resolve('@/scripts/illustration/solver/checkPostures');

async function check(subjects) {
  const run = promisify(execFile)(process.execPath, ['--import', 'tsx', CHECKER]);
  run.child.stdin.end(JSON.stringify(subjects));
  return JSON.parse((await run).stdout);
}

const postures = loadAllSources()
  .flatMap(subjectsOf)
  .filter(({ kind }) => kind === 'posture');
const floating = { ...postures[0], name: 'floating', shape: { camera: { turn: 0, tilt: 0 } } };

let faults;
beforeAll(async () => {
  const count = Math.min(4, availableParallelism());
  const shares = Array.from({ length: count }, (_, share) =>
    [...postures, floating].filter((_, index) => index % count === share)
  );
  faults = new Map((await Promise.all(shares.map(check))).flat());
}, 600_000);

test.each(postures.map(({ name }) => name))('%s meets its facts with a human body', (name) => {
  expect(faults.get(name)).toEqual([]);
});

test('a faulty posture is reported', () => {
  expect(faults.get('floating')).toEqual(['Nothing rests on the mat.']);
});
