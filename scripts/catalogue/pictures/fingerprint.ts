import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import ts from 'typescript';

import { fromRoot } from '../paths';
import type { Subject } from '../subjects';

const ENCODER = 'scripts/catalogue/pictures/encode.ts';

/** The checks count too, so a picture that is up to date has passed the present checks. */
const DRAWING_CODE: Record<Subject['kind'], string[]> = {
  posture: ['solve', 'faults', 'drawPosture'].map((name) => `solver/${name}.ts`),
  gesture: ['gestureFaults', 'drawGesture'].map((name) => `hand/${name}.ts`),
};

export function hashOf(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

function projectFile(specifier: string, importer: string): string | undefined {
  const base = specifier.startsWith('@/')
    ? fromRoot(specifier.slice(2))
    : specifier.startsWith('.') && resolve(dirname(importer), specifier);
  return base ? [`${base}.ts`, `${base}/index.ts`].find(existsSync) : undefined;
}

/** A hash of these files and of all that they import, which comments and types do not change. */
export function codeHash(entryFiles: string[]): string {
  const files = new Set(entryFiles);
  const compiled: string[] = [];
  // A Set's iterator also visits what is added on the way.
  for (const file of files) {
    const { outputText } = ts.transpileModule(readFileSync(file, 'utf8'), {
      compilerOptions: {
        removeComments: true,
        target: ts.ScriptTarget.ESNext,
        module: ts.ModuleKind.ESNext,
      },
    });
    compiled.push(outputText.replace(/\s+/g, ' '));
    for (const { fileName } of ts.preProcessFile(outputText).importedFiles) {
      const imported = projectFile(fileName, file);
      if (imported) files.add(imported);
    }
  }
  return hashOf(compiled.join('\n'));
}

const codeHashes: Partial<Record<Subject['kind'], string>> = {};

/** Changes whenever the subject's picture could. */
export function fingerprintOf({ kind, shape, appearance }: Subject): string {
  codeHashes[kind] ??= codeHash(
    [ENCODER, ...DRAWING_CODE[kind].map((file) => `scripts/illustration/${file}`)].map(fromRoot)
  );
  return hashOf(JSON.stringify([codeHashes[kind], shape, appearance]));
}
