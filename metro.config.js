const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { relayNews } = require('./scripts/newsRelay');
const { datasetFile } = require('./scripts/studios/datasetFile');

const config = getDefaultConfig(__dirname);

if (existsSync(datasetFile)) {
  config.watchFolders = [...config.watchFolders, path.dirname(datasetFile)];
  config.resolver.resolveRequest = (context, name, platform) =>
    name.endsWith('/studios/sample.json')
      ? { type: 'sourceFile', filePath: datasetFile }
      : context.resolveRequest(context, name, platform);
}

config.server.enhanceMiddleware = (metro) => relayNews('https://news.google.com', metro);

module.exports = config;
