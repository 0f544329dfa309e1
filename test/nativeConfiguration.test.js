import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import packageJson from '../package.json';
import packageLock from '../package-lock.json';

const SDK_VERSION = '57';
const PATCHED_PACKAGES = ['expo-camera', 'expo-media-library'];

function runJsonCommand(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync('npx', [...args, '--json'], { env, encoding: 'utf8' }));
}

const readPackageVersion = (directory) =>
  JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8')).version;

describe.each(PATCHED_PACKAGES)('%s', (packageName) => {
  it('has its patch applied', () => {
    const version = readPackageVersion(`node_modules/${packageName}`);
    const patchPath = `patches/${packageName}+${version}.patch`;

    // A patch can be reversed only if every hunk is present.
    expect(() => execFileSync('git', ['apply', '--reverse', '--check', patchPath])).not.toThrow();
  });

  it('is pinned to the patched version', () => {
    expect(packageJson.dependencies[packageName]).toBe(
      readPackageVersion(`node_modules/${packageName}`),
    );
  });
});

describe('autolinking', () => {
  let resolution;

  beforeAll(() => {
    resolution = runJsonCommand('expo-modules-autolinking', 'resolve', '--platform', 'android');
  });

  it('builds the patched packages from source instead of their prebuilt AARs', () => {
    expect(resolution.configuration.buildFromSource).toEqual(PATCHED_PACKAGES);
  });

  it('links the local module', () => {
    expect(resolution.modules.map(({ packageName }) => packageName)).toContain(
      'camera-capabilities',
    );
  });
});

it('installs no expo package of another SDK', () => {
  const majorVersions = Object.keys(packageLock.packages)
    .filter((directory) => /node_modules\/expo(-[^/]+)?$/.test(directory))
    .map((directory) => readPackageVersion(directory).split('.')[0]);

  expect(new Set(majorVersions)).toEqual(new Set([SDK_VERSION]));
});

describe('the Android manifest', () => {
  let manifest;

  const listPermissions = (pattern) =>
    manifest['uses-permission']
      .map(({ $ }) => $)
      .filter((entry) => pattern.test(entry['android:name']));

  beforeAll(() => {
    const config = runJsonCommand('expo', 'config', '--type', 'introspect');
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  it('removes all four media-read permissions', () => {
    const mergeRules = listPermissions(/READ_MEDIA/).map((entry) => entry['tools:node']);

    expect(mergeRules).toEqual(['remove', 'remove', 'remove', 'remove']);
  });

  it('asks for storage only up to API 28', () => {
    const maxLevels = listPermissions(/EXTERNAL_STORAGE/).map(
      (entry) => entry['android:maxSdkVersion'],
    );

    expect(maxLevels).toEqual(['28', '28']);
  });

  it('opts out of legacy storage and of cloud backup', () => {
    const [{ $: application }] = manifest.application;

    expect(application).not.toHaveProperty(['android:requestLegacyExternalStorage']);
    expect(application['android:allowBackup']).toBe('false');
  });

  it('keeps the activity, and so the camera binding, across a rotation', () => {
    const [{ $: activity }] = manifest.application[0].activity;

    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize']),
    );
  });
});
