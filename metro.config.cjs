const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Release builds inline EXPO_PUBLIC_API_URL, but Metro's cache key ignores it. Without this, a
// build can ship the URL of the previous build.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
