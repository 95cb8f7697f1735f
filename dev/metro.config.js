const { getDefaultConfig } = require('expo/metro-config');

// Without this file Metro uses the root's, and a debug build would load the production entry.
module.exports = getDefaultConfig(__dirname);
