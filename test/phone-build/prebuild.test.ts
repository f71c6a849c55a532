import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { linkedPackages, root } from './autolinking';

const linked = { android: linkedPackages('android'), ios: linkedPackages('ios') };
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
function libraryManifests(variant: string) {
  const files = linked.android
    .flatMap(({ folders }) => folders)
    .flatMap((folder) =>
      ['main', variant].map((set) => path.join(folder, 'src', set, 'AndroidManifest.xml')),
    );
  return files.filter(existsSync).map(readManifest);
}

const generated = (file: string) => readFileSync(path.join(copy, file), 'utf8');

const recognisersOn = (platform: 'android' | 'ios') =>
  linked[platform].map(({ name }) => name).filter((name) => /ocr|text-recognition|ml-?kit/.test(name));

async function permissionsOf(variant: 'debug' | 'release') {
  const manifests = await Promise.all([
    appManifest('main'),
    appManifest(variant),
    ...libraryManifests(variant),
  ]);
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removed = permissions.filter(isRemoved).map(nameOf);
  return [...new Set(permissions.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

describe('Android', () => {
  test('a release asks only for what it uses, and not for the internet', async () => {
    const allowed = readFileSync('.github/apk-permissions.txt', 'utf8').match(
      /(?<=android\.permission\.)\w+/g,
    );
    expect(await permissionsOf('release')).toEqual(allowed);
    expect(allowed).not.toContain('INTERNET');
  });

  test('location is asked for only up to Android 11, and a Bluetooth search never tells it', async () => {
    const own = (await appManifest('main'))['uses-permission'];
    expect(own.filter((each) => /LOCATION/.test(nameOf(each))).map(({ $ }) => $)).toEqual(
      ['COARSE', 'FINE'].map((kind) => ({
        'android:name': `android.permission.ACCESS_${kind}_LOCATION`,
        'android:maxSdkVersion': '30',
        'tools:node': 'replace',
      })),
    );
    const libraries = await Promise.all(libraryManifests('release'));
    const scans = [...own, ...libraries.flatMap((manifest) => manifest['uses-permission'] ?? [])].filter(
      (each) => nameOf(each) === 'BLUETOOTH_SCAN',
    );
    expect(scans.map(({ $ }) => $['android:usesPermissionFlags'])).toEqual(['neverForLocation']);
  });

  test('a development build can still reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('the database is kept out of cloud backups', async () => {
    const { application } = await appManifest('main');
    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('it is built for the two ARM processors only', () => {
    const properties = generated('android/gradle.properties');
    expect(properties).toMatch(/^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
  });

  test('Gradle has the memory for a release’s lint', () => {
    expect(generated('android/gradle.properties').match(/^org\.gradle\.jvmargs=.*/gm)).toEqual([
      'org.gradle.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    ]);
  });

  test('its native libraries are compressed', () => {
    expect(generated('android/gradle.properties').match(/^expo\.useLegacyPackaging=.*/gm)).toEqual([
      'expo.useLegacyPackaging=true',
    ]);
    expect(generated('android/app/build.gradle')).toContain("findProperty('expo.useLegacyPackaging')");
  });

  test('it links one recogniser, ML Kit', () => {
    expect(recognisersOn('android')).toEqual(['@react-native-ml-kit/text-recognition']);
  });

  test('it links the module that keeps the books out of the recent apps', () => {
    expect(linked.android.map(({ name }) => name)).toContain('secure-window');
  });

  test('it links the module that reaches the backup folder', () => {
    expect(linked.android.map(({ name }) => name)).toContain('backup-folder');
  });

  test('it is drawn from edge to edge, and told of the keyboard', async () => {
    const { application } = await appManifest('main');
    expect(application[0].activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
    expect(generated('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('neither phone links Reanimated, whose second runtime would slow the start', () => {
    const names = [...linked.android, ...linked.ios].map(({ name }) => name);
    expect(names.filter((name) => /reanimated|worklets/.test(name))).toEqual([]);
  });

  test('it starts on the green splash', async () => {
    const { application } = await appManifest('main');
    expect(application[0].activity[0].$['android:theme']).toBe('@style/Theme.App.SplashScreen');
    expect(generated('android/app/src/main/res/values/colors.xml')).toMatch(
      /"splashscreen_background">#0B5D3B</,
    );
  });

  test('a keyboard scanner that wakes up does not start the screens over', async () => {
    const { application } = await appManifest('main');
    expect(application[0].activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('the app is upright', async () => {
    const { application } = await appManifest('main');
    expect(application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('the app stays light in dark mode', () => {
    const strings = generated('android/app/src/main/res/values/strings.xml');
    expect(strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>light</);
  });

  test('no phone may invert its colours, and with them a QR', async () => {
    const { resources } = await XML.readXMLAsync({
      path: path.join(copy, 'android/app/src/main/res/values/styles.xml'),
    });
    const themes = resources.style.filter(({ $ }) => $.name === 'AppTheme');
    expect(themes).toHaveLength(1);
    expect(themes[0].item).toContainEqual({
      $: { name: 'android:forceDarkAllowed', 'tools:targetApi': '29' },
      _: 'false',
    });
    // Undeclared, the prefix would fail the build.
    expect(resources.$).toHaveProperty('xmlns:tools');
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
  const infoPlist = () => generated('ios/PaperlessBilling/Info.plist');

  test('it asks for Bluetooth, the camera, Face ID, photos and the local network, and nothing else', () => {
    expect(infoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('only a development build asks for the local network', () => {
    // The build step removes the request only while it has the development client's own wording.
    expect(infoPlist()).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/);
    expect(generated('ios/PaperlessBilling.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('it links one recogniser, the wrapper of Apple Vision', () => {
    expect(recognisersOn('ios')).toEqual(['expo-mlkit-ocr']);
  });

  test('it links no ML Kit', () => {
    const podspecs = linked.ios
      .flatMap(({ folders }) => folders)
      .flatMap((folder) => readdirSync(folder).map((name) => path.join(folder, name)))
      .filter((file) => file.endsWith('.podspec'))
      .map((file) => readFileSync(file, 'utf8'));
    // Each request for it, with the line before.
    expect(podspecs.flatMap((podspec) => podspec.match(/.*\n.*\.dependency.*MLKit/gi) ?? [])).toEqual([
      expect.stringContaining("if ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] != '1'"),
    ]);
    expect(generated('ios/Podfile')).toMatch(
      /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$[^]*use_expo_modules!/m,
    );
  });

  test('it starts through a scene, as Xcode 27 requires', () => {
    expect(infoPlist()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
    const delegate = generated('ios/PaperlessBilling/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('it starts on the splash', () => {
    expect(generated('ios/PaperlessBilling/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  });

  test('the app may ask whether WhatsApp is installed', () => {
    expect(infoPlist()).toMatch(/<key>LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</);
  });

  test('the app stays light in dark mode', () => {
    expect(infoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Light</);
  });
});
