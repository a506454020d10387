const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro would otherwise index and watch the server's packages, uploaded files and logs.
config.resolver.blockList = [config.resolver.blockList, /\/(\.data|\.mypy_cache|\.venv|test-results)(\/|$)/].flat();

// `input` and tailwind.config.js resolve against process.cwd(), which must be the app root.
module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
