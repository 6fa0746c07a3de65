import { parseArgs } from 'node:util';

import { FAMILIES, type Family } from '@/types/pose';

const SIZE = { min: 100, default: 400, max: 1600 };

export const HELP = `Usage: npm run catalogue -- [options]

With no options, builds data/poses.json, data/poseImages.ts and the pictures that changed.
  --draft            Build in spite of problems. The tests fail until they are fixed.

--preview ID... --out FILE
Draws the named sources on one PNG and prints their problems. Exits with 1 if there are any.
  --views            Add front, side and top views.
  --quiet            Leave out the description of each posture.

--sheet DIR [ID...]
Writes contact sheets of the built pictures, with their names.
  --family NAME      Only one of: ${FAMILIES.join(', ')}.
  --steps            Set each picture beside its steps.
  --blind            Shuffle and number the pictures. The key goes to DIR-key.tsv.

For both:
  --size N           Pixels for each picture, ${SIZE.min} to ${SIZE.max} (default ${SIZE.default}).`;

export interface PreviewOptions {
  command: 'preview';
  ids: string[];
  out: string;
  size: number;
  views: boolean;
  quiet: boolean;
}

export interface SheetOptions {
  command: 'sheet';
  dir: string;
  ids: string[];
  family?: Family;
  size: number;
  layout: 'names' | 'steps' | 'blind';
}

export type Options =
  { command: 'help' } | { command: 'build'; draft: boolean } | PreviewOptions | SheetOptions;

const FLAGS = {
  help: { type: 'boolean', short: 'h' },
  draft: { type: 'boolean' },
  preview: { type: 'boolean' },
  out: { type: 'string' },
  views: { type: 'boolean' },
  quiet: { type: 'boolean' },
  sheet: { type: 'string' },
  family: { type: 'string' },
  steps: { type: 'boolean' },
  blind: { type: 'boolean' },
  size: { type: 'string' },
} as const;

const FLAGS_BY_COMMAND = {
  build: ['draft'],
  preview: ['preview', 'out', 'views', 'quiet', 'size'],
  sheet: ['sheet', 'family', 'steps', 'blind', 'size'],
};

function sizeOf(text: string | undefined): number {
  const size = Number(text ?? SIZE.default);
  if (Number.isInteger(size) && size >= SIZE.min && size <= SIZE.max) return size;
  throw new Error(`--size must be a whole number from ${SIZE.min} to ${SIZE.max}.`);
}

function familyOf(text: string | undefined): Family | undefined {
  const family = FAMILIES.find((name) => name === text);
  if (family || text === undefined) return family;
  throw new Error(`--family must be one of ${FAMILIES.join(', ')}.`);
}

export function parseOptions(args: string[]): Options {
  const { values, positionals: ids } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  if (values.help) return { command: 'help' };

  const { out, sheet, steps, blind, views = false, quiet = false, draft = false } = values;
  const command = values.preview ? 'preview' : sheet ? 'sheet' : 'build';
  const stray = Object.keys(values).find((flag) => !FLAGS_BY_COMMAND[command].includes(flag));
  if (stray) throw new Error(`--${stray} does not apply to a ${command}. See --help.`);

  const size = sizeOf(values.size);
  if (values.preview) {
    if (ids.length === 0 || !out) throw new Error('--preview needs ids and --out FILE.');
    return { command: 'preview', ids, out, size, views, quiet };
  }
  if (sheet) {
    if (steps && blind) throw new Error('Choose either --steps or --blind.');
    const layout = steps ? 'steps' : blind ? 'blind' : 'names';
    return { command: 'sheet', dir: sheet, ids, family: familyOf(values.family), size, layout };
  }
  if (ids.length > 0) throw new Error('Ids need --preview or --sheet. See --help.');
  return { command: 'build', draft };
}
