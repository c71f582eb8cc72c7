const { expo } = require('../app.json');

// Icons, locales and plugins configure a native build, which only the production root makes.
const { name, slug, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.PORT ?? '3000' },
};
