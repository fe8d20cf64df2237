const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app and its dependencies are one folder up.
config.watchFolders = [dirname(__dirname)];

module.exports = config;
