const { join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': [
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ],
};

/** Takes the network away from release builds. Debug builds load their bundle over it. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const path = join(
        android.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(path, { manifest });
      return android;
    },
  ]);
