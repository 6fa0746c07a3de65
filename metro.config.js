const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { relayNews } = require('./scripts/newsRelay');
const { datasetFile } = require('./scripts/studios/datasetFile');

// npm installs these for the router's drawer and native tabs, which the app does not use. Other
// libraries require them if they are there, which would add over 1 MB of bytecode.
const UNUSED_PACKAGES = ['react-native-reanimated', 'react-native-worklets', 'expo-symbols'];

const config = getDefaultConfig(__dirname);

const hasImportedStudios = existsSync(datasetFile);
if (hasImportedStudios) config.watchFolders = [...config.watchFolders, path.dirname(datasetFile)];

config.resolver.resolveRequest = (context, name, platform) => {
  if (UNUSED_PACKAGES.includes(name)) {
    return { type: 'sourceFile', filePath: require.resolve('./scripts/notInstalled') };
  }
  if (hasImportedStudios && name.endsWith('/studios/sample.json')) {
    return { type: 'sourceFile', filePath: datasetFile };
  }
  return context.resolveRequest(context, name, platform);
};

// A module runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.server.enhanceMiddleware = (metro) => relayNews('https://news.google.com', metro);

module.exports = config;
