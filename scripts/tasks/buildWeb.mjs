import { installIfNeeded } from './install.mjs';
import { runTool } from './run.mjs';
import { webBuildDir } from './webBuildDir.js';

installIfNeeded();
runTool('expo', ['export', '--platform', 'web', '--output-dir', webBuildDir]);
