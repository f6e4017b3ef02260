const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Fast Refresh ignores edits in src/ without this.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
