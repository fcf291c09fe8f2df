const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the release and the development entry points share. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  // Evaluates a module at its first use, so that a launch pays only for the screens it shows.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
