const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const contract = path.join(__dirname, '../contract/src');
const config = getDefaultConfig(__dirname);

config.watchFolders = [...config.watchFolders, contract];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === '#contract' ? path.join(contract, 'index.ts') : name, platform);

module.exports = config;
