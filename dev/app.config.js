const rootConfig = require("../app.config");

/** Icons and config plugins matter only to a native build, which uses the root configuration. */
const { name, slug, version, scheme, userInterfaceStyle, extra } = rootConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  web: { output: "single" },
};
