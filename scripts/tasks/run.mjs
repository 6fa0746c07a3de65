// The tasks are plain JavaScript on Node's own modules, because they run before anything is installed.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a JSON file, or returns undefined if there is none. */
export function readJson(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return undefined;
    throw new Error(`Cannot read ${file}: ${error.message}`);
  }
}

/** Ends the task with the status of a command that failed. */
export function stopOnFailure(name, { status, error }) {
  if (status === 0) return;
  console.error(`\n${name} failed${error ? `: ${error.message}` : '.'}`);
  process.exit(status ?? 1);
}

/** Runs a package's command through Node itself, so that no platform needs shell quoting. */
export function runTool(packageName, args, command = packageName) {
  const folder = path.join('node_modules', packageName);
  const { bin } = readJson(path.join(folder, 'package.json'));
  const script = path.join(folder, typeof bin === 'string' ? bin : bin[command]);
  // Expo's servers are not needed to build or serve. EXPO_OFFLINE=0 lets its CLI contact them.
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  stopOnFailure(command, spawnSync(process.execPath, [script, ...args], { stdio: 'inherit', env }));
}
