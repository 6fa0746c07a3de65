import { installIfNeeded } from './install.mjs';
import { runTool } from './run.mjs';

const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist-native'];

if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn('The Hermes compiler for Linux runs on x64 only, so the bundles stay JavaScript.');
  args.push('--no-bytecode');
}

installIfNeeded();
runTool('expo', ['export', ...args]);
