require('tsx/cjs');
const { default: rootConfig } = require('../app.config.ts');

/** Returns the root's app config for a dev project root. Icons and native plugins matter only to a native build. */
function deriveAppConfig(platforms) {
  const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor, experiments } =
    rootConfig;
  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    backgroundColor,
    platforms,
    experiments: { ...experiments, typedRoutes: false },
  };
}

module.exports = { deriveAppConfig };
