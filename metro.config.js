const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The server has its own node_modules, which Metro would otherwise crawl and watch.
const serverDirectory = path.join(__dirname, "server", path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}`);
config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();

module.exports = config;
