module.exports = {
  presets: ['babel-preset-expo'],
  // The plugin rewrites imports from Paper's index, so a release carries only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
