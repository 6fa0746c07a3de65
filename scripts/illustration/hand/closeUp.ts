import {
  type Field,
  capsuleField,
  capsulesField,
  inFrame,
  melt,
  norm,
  smoothstep,
} from '../render/field';
import { type Part, boundsOfCapsules } from '../render/part';
import type { Capsule } from '../solid';
import { type Frame, WORLD, distance, mix, pointToWorld, turned } from '../vector';
import { FINGERS } from './anatomy';
import { type DigitBone, type HandBody, capsule, placed } from './handBody';
import type { PlacedHand } from './placedHand';
import { skinPaint } from './skinPaint';

/** Centimetres from the wrist over which the forearm fades away. */
const FADE = { from: 1.8, to: 4.6 };
const FOREARM = capsule([0, 0.3, -0.1], [0, -FADE.to, -0.1], 1.55, 1.85);
/** A wrist is wider than it is deep. */
const FOREARM_WIDENING = 1.42;
/** Melting many capsules together swells them by about this many centimetres. */
const SWELL = 0.2;

const between = (a: Capsule, b: Capsule): Capsule =>
  capsule(mix(a.from, b.from, 0.5), mix(a.to, b.to, 0.5), a.fromRadius, a.toRadius * 0.8);

function palmField(body: HandBody, forearmFrame: Frame): Field {
  const { shafts, edge, ball, web, mounts, digits } = body;
  const infill = shafts.slice(1).map((shaft, index) => between(shaft, shafts[index]));
  const slab = capsulesField([...shafts, ...infill], 0.7);
  const thumbSide = capsulesField([digits.thumb[0], ball], 0.9);
  const pads = [edge, mounts, web].map(capsuleField);
  const round = capsuleField(FOREARM);
  const forearm = inFrame(forearmFrame, (x, y, z) => round(x / FOREARM_WIDENING, y, z));
  return (x, y, z) => {
    let flesh = melt(slab(x, y, z) + SWELL / 2, thumbSide(x, y, z), 1.1);
    for (const pad of pads) flesh = melt(flesh, pad(x, y, z), 1.2);
    return melt(flesh + SWELL, forearm(x, y, z) + SWELL / 2, 2);
  };
}

/** The soft cushion on the palm side of a bone. */
function padOf({ frame, from, to, fromRadius, toRadius }: DigitBone): Capsule {
  const reach = distance(from, to);
  const at = (share: number) => pointToWorld(frame, [0, reach * share, 0.12]);
  return capsule(at(0.3), at(0.75), fromRadius * 0.84, toRadius * 0.88);
}

/** The skin that joins neighbouring fingers, a little way up from the knuckles. */
function webbingOf({ digits }: HandBody): Capsule[] {
  const roots = FINGERS.map((finger) => pointToWorld(digits[finger][0].frame, [0, 0.8, 0.2]));
  return roots.slice(1).map((root, index) => capsule(root, roots[index], 0.6, 0.6));
}

function skinField(body: HandBody, forearmFrame: Frame): Field {
  const palm = palmField(body, forearmFrame);
  const webbing = capsulesField(webbingOf(body), 0);
  const chains = [body.digits.thumb.slice(1), ...FINGERS.map((finger) => body.digits[finger])];
  const digits = chains.map((bones) => ({
    root: bones[0].from,
    bones: capsulesField(bones, 0),
    pads: capsulesField(bones.map(padOf), 0),
  }));
  return (x, y, z) => {
    const toPalm = melt(palm(x, y, z), webbing(x, y, z), 1.1);
    let nearest = toPalm;
    for (const { root, bones, pads } of digits) {
      // A digit melts into the palm only at its root, so that a curled one keeps its outline.
      const fillet = 0.35 * smoothstep(3.2, 1.2, norm(x - root[0], y - root[1], z - root[2]));
      nearest = Math.min(nearest, melt(toPalm, melt(bones(x, y, z), pads(x, y, z), 0.2), fillet));
    }
    return nearest;
  };
}

/** One hand's skin, with a forearm that fades away. */
export function closeUpOf({ frame, body, digits, palm, wrist }: PlacedHand, skin: string): Part {
  const forearmFrame = turned(turned(WORLD, 'x', -wrist.bend), 'z', wrist.lean);
  const forearm = placed(frame, placed(forearmFrame, FOREARM));
  const fade = inFrame(forearmFrame, (_, y) => smoothstep(FADE.to, FADE.from, -y));
  return {
    field: inFrame(frame, skinField(body, forearmFrame)),
    bounds: boundsOfCapsules([...palm, ...Object.values(digits).flat(), forearm], 1.2),
    detail: 0.2,
    paint: inFrame(frame, skinPaint(body, skin)),
    sheen: 0.5,
    opacity: inFrame(frame, fade),
  };
}
