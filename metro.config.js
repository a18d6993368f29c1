const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false, includeWebFeedback: false });
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.(venv|data)[\\/]/].flat();

module.exports = config;
