import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const root = path.resolve(__dirname, '../..');
let copy: string;

// Generating the native projects needs no SDK. It rewrites package.json, so it runs on a copy.
beforeAll(() => {
  copy = mkdtempSync(path.join(tmpdir(), 'paperless-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    const source = path.join(root, name);
    if (existsSync(source)) cpSync(source, path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(copy, { recursive: true }));

const nameOf = (element) => element.$['android:name'].replace('android.permission.', '');
const isRemoved = (permission) => permission.$['tools:node'] === 'remove';

async function readManifest(file: string) {
  const { manifest } = await XML.readXMLAsync({ path: file });
  return manifest;
}

const appManifest = (variant: string) =>
  readManifest(path.join(copy, 'android/app/src', variant, 'AndroidManifest.xml'));

/** Gradle merges each library's manifest into the app's, permissions included. */
function libraryManifests() {
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  const files = Object.keys(dependencies).map((name) =>
    path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  return files.filter(existsSync).map(readManifest);
}

async function permissionsOf(variant: 'debug' | 'release') {
  const manifests = await Promise.all([appManifest('main'), appManifest(variant), ...libraryManifests()]);
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = permissions.filter(isRemoved).map(nameOf);
  return [...new Set(permissions.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

describe('Android', () => {
  test('a release asks only for what it uses, and not for the internet', async () => {
    expect(await permissionsOf('release')).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA']);
  });

  test('a development build can still reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('the database is kept out of cloud backups', async () => {
    const { application } = await appManifest('main');
    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('it is built for the two ARM processors only', () => {
    const properties = readFileSync(path.join(copy, 'android/gradle.properties'), 'utf8');
    expect(properties).toMatch(/^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
  });

  test('the app is upright', async () => {
    const { application } = await appManifest('main');
    expect(application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('the app stays light in dark mode', () => {
    const strings = readFileSync(path.join(copy, 'android/app/src/main/res/values/strings.xml'), 'utf8');
    expect(strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>light</);
  });

  test('the app may ask whether either WhatsApp is installed', async () => {
    const { queries } = await appManifest('main');
    const packages = queries.flatMap((query) => query.package ?? []).map(nameOf);
    const intents = queries.flatMap((query) => query.intent ?? []);
    expect(packages).toEqual(expect.arrayContaining(['com.whatsapp', 'com.whatsapp.w4b']));
    expect(intents).toContainEqual(
      expect.objectContaining({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': 'whatsapp' } }],
      }),
    );
  });
});

describe('iOS', () => {
  const infoPlist = () => readFileSync(path.join(copy, 'ios/PaperlessBilling/Info.plist'), 'utf8');

  test('it asks for the camera and photos, and nothing else', () => {
    expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('the app may ask whether WhatsApp is installed', () => {
    expect(infoPlist()).toMatch(/<key>LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</);
  });

  test('the app stays light in dark mode', () => {
    expect(infoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Light</);
  });
});
