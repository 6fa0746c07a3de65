import { existsSync } from 'node:fs';

import { datasetFile } from './studios/datasetFile';

if (existsSync('.env')) process.loadEnvFile('.env');

const problems = ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY']
  .filter((name) => !process.env[name]?.trim())
  .map((name) => `${name} is missing. Set it in .env: see docs/building.md.`);
if (!existsSync(datasetFile)) {
  problems.push('The studios are the sample. Run: npm run studios:import -- FILE…');
}

console.log(problems.join('\n') || 'Real studios and both map keys are in place.');
process.exitCode = problems.length > 0 ? 1 : 0;
