import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';

import { isMudra, type Source } from './source';

const SOURCE_FOLDERS = ['poses', 'mudras'];

const idOf = (file: string): string => basename(file, '.ts');

function sourceFiles(root: string): string[] {
  return SOURCE_FOLDERS.map((folder) => join(root, folder))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file))
    )
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .sort();
}

function loadFile(file: string, root: string): Source {
  const shown = relative(root, file);
  // Unlike import(), require() loads a listed TypeScript file under both tsx and Jest.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const source: Source | undefined = require(file).default;
  if (!source) throw new Error(`${shown} has no default export.`);
  if (source.id !== idOf(file)) {
    throw new Error(`${shown} has the id "${source.id}". The id and the file's name must match.`);
  }
  const folder = isMudra(source) ? 'mudras' : join('poses', source.family);
  if (dirname(shown) !== folder) throw new Error(`${shown} belongs in ${folder}.`);
  return source;
}

/** Every id, from file names alone, so that one broken source does not stop work on another. */
export function sourceIds(root: string = __dirname): string[] {
  return sourceFiles(root).map(idOf);
}

export function loadSource(id: string, root: string = __dirname): Source {
  const files = sourceFiles(root).filter((file) => idOf(file) === id);
  if (files.length === 0) throw new Error(`No pose or mudra has the id "${id}".`);
  if (files.length > 1) throw new Error(`The id "${id}" is used twice: ${files.join(' and ')}.`);
  return loadFile(files[0], root);
}

export function loadAllSources(): Source[] {
  return sourceFiles(__dirname).map((file) => loadFile(file, __dirname));
}
