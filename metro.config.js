const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are inlined into cached modules but are not part of Metro's cache key. Without this, an
// export would silently keep the server address of the export before it.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .sort(),
);

module.exports = config;
