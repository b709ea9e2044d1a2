const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// SQLite's web build is a wasm asset, and the migrations are imported as text.
config.resolver.assetExts.push("wasm");
config.resolver.sourceExts.push("sql");

module.exports = config;
