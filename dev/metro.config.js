const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

// The only mapping is the renderer. dev/index.js passes the fakes in.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
});
