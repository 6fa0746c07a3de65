import { fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Job, Outcome } from './worker';

function ask(worker: ChildProcess, job: Job): Promise<Outcome> {
  return new Promise((resolve, reject) => {
    const onExit = (): void => reject(new Error(`Drawing stopped at ${job.subject.name}.`));
    worker.once('exit', onExit);
    worker.once('message', (outcome: Outcome) => {
      worker.off('exit', onExit);
      resolve(outcome);
    });
    worker.send(job);
  });
}

/** Shares the jobs among one process for each core, and reports each as it ends. */
export async function drawInParallel(
  jobs: Job[],
  onOutcome: (job: Job, outcome: Outcome) => void
): Promise<void> {
  const queue = jobs.values();
  // Forks inherit this process's Node options, and with them the TypeScript loader.
  const workers = Array.from({ length: Math.min(availableParallelism(), jobs.length) }, () =>
    fork(join(__dirname, 'worker.ts'))
  );
  try {
    await Promise.all(
      workers.map(async (worker) => {
        for (const job of queue) onOutcome(job, await ask(worker, job));
      })
    );
  } finally {
    workers.forEach((worker) => worker.kill());
  }
}
