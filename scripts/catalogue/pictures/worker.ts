import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { fromRoot, largePath, thumbPath } from '../paths';
import { messageOf } from '../messages';
import type { Subject } from '../subjects';
import { encode, LARGE_SIZE } from './encode';
import { study } from './study';

export interface Job {
  subject: Subject;
  drawDespiteFaults: boolean;
}

export interface Outcome {
  drawn: boolean;
  faults: string[];
}

async function work({ subject, drawDespiteFaults }: Job): Promise<Outcome> {
  const { faults, draw } = study(subject);
  if (faults.length > 0 && !drawDespiteFaults) return { drawn: false, faults };
  const { large, thumb } = await encode(draw(LARGE_SIZE));
  mkdirSync(dirname(fromRoot(thumbPath(subject.name))), { recursive: true });
  writeFileSync(fromRoot(largePath(subject.name)), large);
  writeFileSync(fromRoot(thumbPath(subject.name)), thumb);
  return { drawn: true, faults };
}

process.on('message', (job: Job) => {
  void work(job)
    .catch((error: unknown): Outcome => ({ drawn: false, faults: [messageOf(error)] }))
    .then((outcome) => process.send?.(outcome));
});
