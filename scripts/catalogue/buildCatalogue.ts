import { rmSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { catalogueProblems } from './catalogueProblems';
import { catalogueOf } from './entries';
import { loadAllSources } from './loadSources';
import { bulleted } from './messages';
import { fromRoot, POSE_IMAGES_MODULE, POSES_JSON } from './paths';
import { drawInParallel } from './pictures/drawInParallel';
import { fingerprintOf } from './pictures/fingerprint';
import {
  orphanFiles,
  PICTURE_BUDGET_BYTES,
  readManifest,
  staleSubjects,
  storedBytes,
  storedFiles,
  writeManifest,
} from './pictures/store';
import { poseImagesModule } from './poseImagesModule';
import type { Source } from './source';
import { subjectsOf, type Subject } from './subjects';

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

function showProgress(done: number, total: number, name: string): void {
  const line = `Pictures ${done}/${total}  ${name}`;
  const rewritesLine = process.stdout.isTTY;
  process.stdout.write(rewritesLine ? `\r\x1b[K${line}${done === total ? '\n' : ''}` : `${line}\n`);
}

async function redrawStale(
  subjects: Subject[],
  drawDespiteFaults: boolean
): Promise<{ drawn: number; undrawn: number; faults: string[] }> {
  const manifest = readManifest();
  const stale = staleSubjects(subjects, manifest, storedFiles());
  const result = { drawn: 0, undrawn: 0, faults: [] as string[] };
  await drawInParallel(
    stale.map((subject) => ({ subject, drawDespiteFaults })),
    ({ subject }, { drawn, faults }) => {
      result[drawn ? 'drawn' : 'undrawn'] += 1;
      result.faults.push(...faults.map((fault) => `${subject.name}: ${fault}`));
      if (faults.length === 0) manifest[subject.name] = fingerprintOf(subject);
      else delete manifest[subject.name];
      // Saved after each picture, so that an interrupted build keeps its work.
      writeManifest(manifest, subjects);
      showProgress(result.drawn + result.undrawn, stale.length, subject.name);
    }
  );
  writeManifest(manifest, subjects);
  return result;
}

async function writeData(sources: Source[], subjects: Subject[]): Promise<void> {
  const filepath = fromRoot(POSES_JSON);
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(catalogueOf(sources)), options));
  writeFileSync(fromRoot(POSE_IMAGES_MODULE), poseImagesModule(subjects.map(({ name }) => name)));
}

function refusal(problems: string[]): Error {
  return new Error(`The catalogue is not built. Fix these first:\n${bulleted(problems)}`);
}

/** A draft is built in spite of problems, and the tests fail until they are fixed. */
export async function buildCatalogue({ draft }: { draft: boolean }): Promise<void> {
  const sources = loadAllSources();
  const problems = catalogueProblems(sources);
  if (problems.length > 0 && !draft) throw refusal(problems);

  const subjects = sources.flatMap(subjectsOf);
  const { drawn, undrawn, faults } = await redrawStale(subjects, draft);
  if (undrawn > 0) throw refusal(faults);

  await writeData(sources, subjects);
  const orphans = orphanFiles(subjects, storedFiles());
  orphans.forEach((file) => rmSync(fromRoot(file)));

  const bytes = storedBytes();
  console.log(
    `${sources.length} entries, ${subjects.length} pictures (${drawn} drawn, ` +
      `${orphans.length} unused files removed), ${megabytes(bytes)}.`
  );
  const leftToFix = [...problems, ...faults];
  if (leftToFix.length > 0) console.warn(`This draft has problems:\n${bulleted(leftToFix)}`);
  if (bytes > PICTURE_BUDGET_BYTES) {
    throw new Error(`The pictures are over their budget of ${megabytes(PICTURE_BUDGET_BYTES)}.`);
  }
}
