const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  readBuildSettings,
  validateReleaseSettings,
} = require('./buildSettings');

const defaultConfig = getDefaultConfig(__dirname);
const settings = readBuildSettings();

// Babel reads the settings from the environment, which Metro's workers inherit.
Object.assign(process.env, settings);

module.exports = mergeConfig(defaultConfig, {
  // The cache key ignores the environment, so a build would otherwise keep an earlier build's settings.
  cacheVersion: JSON.stringify(settings),
  resolver: {
    blockList: [/[/\\](\.venv|\.mypy_cache|\.dev-data|test-results)[/\\]/],
  },
  transformer: {
    // Metro calls this for each bundle, whether Gradle, Xcode or the CLI asks for it.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        validateReleaseSettings(settings);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies,
      );
    },
  },
});
