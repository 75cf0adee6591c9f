const path = require("node:path");
const { getConfig } = require("expo/config");

const { exp: rootConfig } = getConfig(path.resolve(__dirname, ".."));

// Config plugins and icons apply to native builds, which are made from the root project.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  orientation: rootConfig.orientation,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
