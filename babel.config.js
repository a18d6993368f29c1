// The plugin rewrites imports from Paper's index, so that only the components in use are loaded.
const PAPER_PLUGIN = 'react-native-paper/babel';
// Metro selects this profile for a phone. Jest's default compiles for an older engine, which takes longer.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: [PAPER_PLUGIN] },
    test: { plugins: [PAPER_PLUGIN], presets: [['babel-preset-expo', TEST_OPTIONS]] },
  },
  overrides: [
    {
      // Jest loads a package again for each test file, and the app uses few of the modules that its index imports.
      test: (filename) => filename?.includes('node_modules'),
      env: { test: { presets: [['babel-preset-expo', { ...TEST_OPTIONS, lazyImports: () => true }]] } },
    },
  ],
};
