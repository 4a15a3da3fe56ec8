const { createMetroConfig, REPOSITORY_ROOT } = require("../scripts/metro-config");

const config = createMetroConfig(__dirname);
config.watchFolders = [REPOSITORY_ROOT];
config.resolver.assetExts.push("wasm");

module.exports = config;
