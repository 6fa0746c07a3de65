import { FINGERS } from '@/scripts/illustration/hand/anatomy';
import { gestureFaults } from '@/scripts/illustration/hand/gestureFaults';

import { loadSource, sourceIds } from './loadSources';

const mudras = sourceIds()
  .filter((id) => id.endsWith('-mudra'))
  .map((id) => loadSource(id))
  .filter(({ gesture }) => gesture);

test('there are at least 26 mudras, each with a gesture of its own', () => {
  const shapes = mudras.map(({ gesture }) => JSON.stringify({ ...gesture, camera: null }));
  expect(mudras.length).toBeGreaterThanOrEqual(26);
  expect(new Set(shapes).size).toBe(mudras.length);
});

describe.each(mudras)('$id', ({ gesture, steps, benefits }) => {
  test('real hands can make it, and they meet its facts', () => {
    expect(gestureFaults(gesture)).toEqual([]);
  });

  test('its steps name each finger that meets a thumb tip', () => {
    const fingers = gesture.contacts
      .filter(([spot]) => spot.endsWith('thumb tip'))
      .flatMap(([, spot]) => FINGERS.filter((finger) => spot.includes(` ${finger}`)));
    expect(fingers.filter((finger) => !steps.join(' ').includes(finger))).toEqual([]);
  });

  test('its meaning is given as tradition', () => {
    expect(benefits).toContainEqual(expect.stringMatching(/^In tradition, /));
  });
});
