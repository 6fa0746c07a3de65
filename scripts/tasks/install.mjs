import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { readJson, stopOnFailure } from './run.mjs';

// On Windows npm is a batch file, which only a shell can start.
const npm = (args, stdio) => spawnSync(`npm ${args}`, { shell: true, stdio });

function matchesLockFile() {
  const locked = readJson('package-lock.json')?.packages ?? {};
  return Object.entries(locked).every(([folder, { version, optional }]) => {
    if (folder === '' || optional) return true;
    return readJson(path.join(folder, 'package.json'))?.version === version;
  });
}

const matchesPackageFile = () => npm('ls --depth=0 --include=dev', 'ignore').status === 0;

/** Installs the dependencies if any is missing or outdated. */
export function installIfNeeded() {
  if (matchesLockFile() && matchesPackageFile()) return;
  console.log('Installing dependencies. The first time takes a minute or two.');
  stopOnFailure('npm install', npm('install --include=dev --no-audit --no-fund', 'inherit'));
}
