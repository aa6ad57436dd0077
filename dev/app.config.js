const { version } = require('../package.json');

module.exports = {
  name: 'Crinkle',
  slug: 'crinkle',
  scheme: 'crinkle',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
