const { expo } = require('@photo-organizer/app/app.json');

// The app's own configuration, with its relative paths pointed back at its folder.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../app/'));

module.exports = {
  ...config,
  name: `${config.name} Dev`,
  slug: `${config.slug}-dev`,
  scheme: `${config.scheme}-dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
