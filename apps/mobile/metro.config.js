const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches a module with the variable's value inlined, and would reuse it for another server.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
