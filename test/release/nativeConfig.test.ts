import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';
import withOfflineRelease from '../../plugins/withOfflineRelease';

const INTERNET = 'android.permission.INTERNET';

const config = JSON.parse(
  execSync('npm run -s expo:offline -- config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;

/** Splits the permissions of `androidManifest` by whether they have `tools:node="remove"`. */
function getPermissions(androidManifest) {
  const permissions = { requested: [] as string[], removed: [] as string[] };
  for (const { $: attributes } of androidManifest.manifest['uses-permission']) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'requested';
    permissions[group].push(attributes['android:name']);
  }
  return permissions;
}

test('the app version equals the package version', () => {
  expect(config.version).toBe(packageJson.version);
});

test('both platforms have the bundle identifier app.covermend', () => {
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'app.covermend',
    'app.covermend',
  ]);
});

describe('Android', () => {
  test('cloud backup is disabled', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the storage and overlay permissions are removed', () => {
    expect(getPermissions(android.manifest).removed).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('the main manifest keeps INTERNET, which debug builds need to load their bundle', () => {
    expect(getPermissions(android.manifest).requested).toContain(INTERNET);
  });

  // Introspection skips mods that write files, so this test runs the mod in a temporary directory.
  test('the release manifest removes INTERNET', async () => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'covermend-'));
    try {
      const { mods } = withOfflineRelease({ name: config.name, slug: config.slug });
      await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });

      const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      );
      expect(getPermissions(manifest)).toEqual({ requested: [], removed: [INTERNET] });
    } finally {
      rmSync(platformProjectRoot, { recursive: true });
    }
  });

  test('the plugin that writes the release manifest is registered', () => {
    expect(config.plugins).toContain('./plugins/withOfflineRelease');
  });

  test('the AsyncStorage size limit is 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  test('there is no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('the interface style is automatic', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

test('the layout is not mirrored under a right-to-left system language', () => {
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    }),
  );
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});
