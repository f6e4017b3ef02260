const { expo } = require('../app.json');

// Icons and config plugins belong to the native build, which is made from the root project.
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
