const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'data_extraction_rules';

/** Keeps the app's data out of Android's cloud backup, and lets it move directly to a new phone. */
module.exports = function withTransferRules(config) {
  const withAttribute = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE}`;
    return mod;
  });
  return withDangerousMod(withAttribute, [
    'android',
    (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE}.xml`);
      fs.cpSync(path.join(__dirname, `${RESOURCE}.xml`), target);
      return mod;
    },
  ]);
};
