import type { Side } from '../figure/bones';
import { signOf } from '../figure/posing';
import { add, dot, length, normalise, radians, scale, subtract, type Vec3 } from '../vector';
import type { Direction } from './posture';

export const DOWN: Vec3 = [0, -1, 0];

const WORDS = new Map<string, Vec3>([
  ['up', [0, 1, 0]],
  ['down', DOWN],
  ['forward', [0, 0, 1]],
  ['back', [0, 0, -1]],
  ['left', [1, 0, 0]],
  ['right', [-1, 0, 0]],
]);

/** The part of `vector` that is square to the unit vector `axis`. */
export const across = (vector: Vec3, axis: Vec3): Vec3 =>
  subtract(vector, scale(axis, dot(vector, axis)));

export function vectorOf(direction: Direction, side: Side | null = null): Vec3 {
  const refuse = (why: string): never => {
    throw new Error(`The direction "${direction}" ${why}.`);
  };
  const wordVector = (word: string): Vec3 => {
    if (word !== 'out' && word !== 'in') return WORDS.get(word) ?? refuse(`has no word "${word}"`);
    if (!side) return refuse(`uses "${word}", which only a limb can`);
    return [word === 'out' ? signOf(side) : -signOf(side), 0, 0];
  };

  let sum: Vec3 = [0, 0, 0];
  const words = direction.trim().split(/\s+/);
  for (let index = 0; index < words.length; index++) {
    const angle = radians(Number(words[index]));
    if (Number.isNaN(angle)) {
      sum = add(sum, wordVector(words[index]));
      continue;
    }
    const from = normalise(sum);
    const toward = across(wordVector(words[++index] ?? refuse('ends in a number')), from);
    if (length(sum) === 0 || length(toward) < 1e-6) refuse('has nothing to tip toward');
    sum = add(scale(from, Math.cos(angle)), scale(normalise(toward), Math.sin(angle)));
  }
  return length(sum) < 1e-6 ? refuse('points nowhere') : normalise(sum);
}
