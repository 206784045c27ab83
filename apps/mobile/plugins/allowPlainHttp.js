const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android can exempt single hosts from HTTPS, but not "the home network" as iOS does. So the
 * sign-in form decides: it takes plain HTTP for private addresses only, and after a warning.
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return manifest;
  });
