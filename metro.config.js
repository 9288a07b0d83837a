const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// An inline require looks its module up on each call, and this code calls across modules in tight loops.
const NON_INLINED_DIRECTORIES = [
  'src/domain/astro',
  'src/domain/map',
  'src/domain/scoring',
  'src/utils',
];

const nonInlinedPaths = NON_INLINED_DIRECTORIES.map(directory =>
  path.join(__dirname, directory),
).flatMap(directory =>
  readdirSync(directory).map(fileName => path.join(directory, fileName)),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: Object.fromEntries(
            nonInlinedPaths.map(filePath => [filePath, true]),
          ),
        },
      },
    }),
  },
});
