import type { Camera, Picture } from '../picture';
import { distance, dot, normalise, subtract } from '../vector';
import { develop } from './develop';
import { capsulesField, melt, norm, smoothstep, type Field } from './field';
import { meshOf } from './mesh';
import { boundsOfCapsules, plain, type Part } from './part';
import type { Group, Scene } from './scene';

/** How far from its first point a branch still melts into its group, in centimetres. */
const BRANCH_REACH = 5;

function fieldOf({ capsules, blend, branches = [] }: Group): Field {
  const core = capsulesField(capsules, blend);
  const limbs = branches.map((chain) => ({ root: chain[0].from, field: capsulesField(chain, 0) }));
  return (x, y, z) => {
    const toCore = core(x, y, z);
    let nearest = toCore;
    for (const { root, field } of limbs) {
      const share = smoothstep(
        BRANCH_REACH,
        BRANCH_REACH / 3,
        norm(x - root[0], y - root[1], z - root[2])
      );
      nearest = Math.min(nearest, melt(toCore, field(x, y, z), blend * share));
    }
    return nearest;
  };
}

function opacityOf({ from, to }: NonNullable<Group['fade']>): Part['opacity'] {
  const along = normalise(subtract(to, from));
  const start = dot(from, along);
  const end = dot(to, along);
  return (x, y, z) => smoothstep(end, start, x * along[0] + y * along[1] + z * along[2]);
}

function partOf(group: Group): Part {
  const capsules = [...group.capsules, ...(group.branches ?? []).flat()];
  return {
    field: fieldOf(group),
    bounds: boundsOfCapsules(capsules, group.blend / 2 + 0.5),
    detail: Math.min(...capsules.flatMap((c) => [c.fromRadius, c.toRadius])) / 2,
    paint: plain(group.colour),
    sheen: 0.5,
    opacity: group.fade && opacityOf(group.fade),
  };
}

/** A close-up of the scene on a transparent ground. */
export function drawScene({ groups }: Scene, camera: Camera, size: number): Picture {
  const parts = groups.map(partOf);
  const widest = Math.max(...parts.map(({ bounds }) => distance(bounds.min, bounds.max)));
  const spacing = widest / Math.max(140, size * 0.4);
  const meshes = parts.map((part) =>
    meshOf(part, Math.max(spacing / 2, Math.min(spacing, part.detail)))
  );
  return develop(meshes, camera, size, spacing);
}
