import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { fromRoot, largePath, MANIFEST, PICTURES_DIR, thumbPath } from '../paths';
import type { Subject } from '../subjects';
import { fingerprintOf } from './fingerprint';

export const PICTURE_BUDGET_BYTES = 10_000_000;

/** The fingerprint that each picture was drawn from, by picture name. */
export type Manifest = Record<string, string>;

const filesOf = ({ name }: Subject): string[] => [largePath(name), thumbPath(name)];

export function readManifest(): Manifest {
  const file = fromRoot(MANIFEST);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
}

/** Keeps only the given subjects' records, sorted so that changes merge cleanly. */
export function writeManifest(manifest: Manifest, subjects: Subject[]): void {
  const names = subjects.map(({ name }) => name).sort();
  writeFileSync(fromRoot(MANIFEST), `${JSON.stringify(manifest, names, 2)}\n`);
}

export function storedFiles(): string[] {
  if (!existsSync(fromRoot(PICTURES_DIR))) return [];
  return readdirSync(fromRoot(PICTURES_DIR), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.webp'))
    .map((file) => `${PICTURES_DIR}/${file.replaceAll('\\', '/')}`);
}

export function storedBytes(): number {
  return storedFiles().reduce((sum, file) => sum + statSync(fromRoot(file)).size, 0);
}

export function staleSubjects(subjects: Subject[], manifest: Manifest, files: string[]): Subject[] {
  return subjects.filter(
    (subject) =>
      manifest[subject.name] !== fingerprintOf(subject) ||
      !filesOf(subject).every((file) => files.includes(file))
  );
}

export function orphanFiles(subjects: Subject[], files: string[]): string[] {
  const wanted = new Set(subjects.flatMap(filesOf));
  return files.filter((file) => !wanted.has(file));
}
