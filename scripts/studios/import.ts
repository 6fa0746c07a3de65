import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { datasetFile } from './datasetFile';
import { importFile, mergeStudios } from './importStudios';
import { packDataset } from './pack';

const USAGE = 'Usage: npm run studios:import -- FILE… [--kind yoga|fitness] [--credit TEXT]';

function main(): void {
  const {
    values: { kind, credit },
    positionals: files,
  } = parseArgs({
    allowPositionals: true,
    options: { kind: { type: 'string' }, credit: { type: 'string' } },
  });
  if (files.length === 0 || (kind !== undefined && kind !== 'yoga' && kind !== 'fitness'))
    throw new Error(USAGE);

  const reports = files.map((file) => importFile(file, { kind, credit }));
  for (const { source, studios, dropped } of reports) {
    console.log(`${source.name}: kept ${studios.length}. Credit: ${source.credit}`);
    for (const [reason, count] of Object.entries(dropped))
      console.log(`  dropped ${count}: ${reason}`);
  }
  const all = reports.flatMap(({ studios }) => studios);
  const studios = mergeStudios(all);
  const sources = reports.map(({ source }) => source);
  const dataset = packDataset(studios, {
    isSample: false,
    importedAt: new Date().toISOString(),
    sources,
  });

  mkdirSync(path.dirname(datasetFile), { recursive: true });
  writeFileSync(`${datasetFile}.part`, JSON.stringify(dataset));
  renameSync(`${datasetFile}.part`, datasetFile);
  const yoga = studios.filter(({ kinds }) => kinds.includes('yoga')).length;
  console.log(
    `Wrote ${studios.length} studios (${yoga} yoga) after merging ${all.length - studios.length} repeats.`
  );
}

try {
  main();
} catch (error) {
  console.error(`${(error as Error).message}\nThe dataset is unchanged.`);
  process.exitCode = 1;
}
