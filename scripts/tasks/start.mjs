import { installIfNeeded } from './install.mjs';
import { runTool } from './run.mjs';

installIfNeeded();
runTool('expo', ['start', ...process.argv.slice(2)]);
