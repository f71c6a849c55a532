// What the app takes from code that cannot run in Node, beyond its documentation. Each test reads the library's
// source, so a failure means "look again", and not always "broken". See docs/libraries.md.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { explain } from '@/data/db/sqlite-errors';
import { linkedPackages, root } from './autolinking';

const read = (file: string) => readFileSync(path.join(root, file), 'utf8');

/** The passages that the file no longer has, however it is indented. */
function lostFrom(file: string, ...passages: string[]): string[] {
  const source = read(`node_modules/${file}`).replace(/\s+/g, ' ');
  return passages.filter((passage) => !source.includes(passage));
}

const ANDROID = 'expo-sqlite/android/src/main/java/expo/modules/sqlite';

test('expo-camera gives a picture’s QR corners in pixels, on iOS as Core Image has them', () => {
  expect([
    ...lostFrom(
      'expo-camera/android/src/main/java/expo/modules/camera/CameraViewModule.kt',
      'BarCodeScannerResultSerializer.toBundle(it, 1.0f)',
    ),
    ...lostFrom('expo-camera/ios/CameraViewModule.swift', 'detector.features(in: ciImage)'),
    ...lostFrom(
      'expo-camera/ios/Common/BarcodeUtils.swift',
      'codeFeature.bottomLeft ].map { point in [ "x": point.x, "y": point.y ]',
    ),
  ]).toEqual([]);
});

test('a large photo is picked, taken and shrunk without being decoded whole', () => {
  const kotlin = (name: string, file: string) =>
    `expo-${name}/android/src/main/java/expo/modules/${name.replace('-', '')}/${file}.kt`;
  expect([
    ...lostFrom(
      kotlin('image-picker', 'MediaHandler'),
      'if (options.quality == ImagePickerConstants.MAXIMUM_QUALITY) { RawImageExporter()',
    ),
    ...lostFrom('expo-image-picker/ios/MediaHandler.swift', '!options.allowsEditing && options.quality >= 1'),
    ...lostFrom(
      kotlin('camera', 'ExpoCameraView'),
      'ResolutionStrategy(size, ResolutionStrategy.FALLBACK_RULE_CLOSEST_LOWER_THEN_HIGHER)',
    ),
    ...lostFrom(
      kotlin('image', 'ImageLoadTask'),
      '.centerInside()',
      '.submit(options.maxWidth, options.maxHeight)',
    ),
    ...lostFrom('expo-image/ios/ImageLoader.swift', 'context[.imageThumbnailPixelSize] = maxSize'),
  ]).toEqual([]);
});

describe('expo-sqlite', () => {
  test('in a browser, its pool takes in every file of the folder that the app adds to', () => {
    expect(read('src/device/sqlite/database.web.ts')).toContain("getDirectoryHandle('expo-sqlite'");
    expect(
      lostFrom(
        'expo-sqlite/web/worker.ts',
        "const VFS_NAME_PERSISTENT = 'expo-sqlite';",
        'AccessHandlePoolVFS.create(VFS_NAME_PERSISTENT, module)',
      ),
    ).toEqual([]);
    expect(
      lostFrom(
        'expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js',
        'this.#directoryPath = name;',
        "of this.#directoryHandle) { if (handle.kind === 'file') { files.push([name, handle]); }",
        // An empty file has no header, and so counts as free.
        "// Bad digest. Repair this header. console.warn('Disassociating file with bad digest.'); this.#setAssociatedPath(accessHandle, '', 0); return '';",
        '} else { this.#availableAccessHandles.add(accessHandle); }',
      ),
    ).toEqual([]);
  });

  test.each([
    ['database or disk is full', 'storageFull'],
    ['disk I/O error', 'storageFailed'],
    ['database disk image is malformed', 'databaseDamaged'],
    ['malformed database schema (%s)', 'databaseDamaged'],
    ['file is not a database', 'databaseDamaged'],
  ])('its SQLite says "%s", which the app takes for %s', (words, code) => {
    for (const build of ['vendor/sqlite3/sqlite3.c', 'web/wa-sqlite/wa-sqlite.wasm']) {
      const has = readFileSync(path.join(root, 'node_modules/expo-sqlite', build)).includes(words);
      expect({ build, has }).toEqual({ build, has: true });
    }
    expect(explain(new Error(`Call rejected: ${words}`))).toMatchObject({ code });
  });

  test.each([
    ['android/src/main/cpp/NativeDatabaseBinding.cpp', 'exsqlite3_errmsg(db)'],
    ['ios/SQLiteModule.swift', 'exsqlite3_errmsg(db)'],
    ['web/wa-sqlite/sqlite-api.js', "'Error code ' + errcode + ': ' + errmsg"],
  ])('%s passes on SQLite’s words', (file, passage) => {
    expect(lostFrom(`expo-sqlite/${file}`, passage)).toEqual([]);
  });

  test('deleting a database that is not there says "not found"', () => {
    expect(lostFrom(`${ANDROID}/SQLExceptions.kt`, `"Database '$name' not found"`)).toEqual([]);
    expect(lostFrom('expo-sqlite/ios/Exceptions.swift', '"Database \\(param) not found"')).toEqual([]);
  });
});

test('expo-document-picker keeps its copies in the folder that the app empties', () => {
  const [, name] = /PICKED_COPIES = '(\w+)'/.exec(read('src/device/files/cached-copies.ts'))!;
  for (const file of [
    'android/src/main/java/expo/modules/documentpicker/DocumentPickerModule.kt',
    'ios/DocumentPickerModule.swift',
  ]) {
    expect(lostFrom(`expo-document-picker/${file}`, `"${name}"`)).toEqual([]);
  }
});

// Expo makes an error's code from the name of its class.
test.each([
  [
    'ERR_PICKER_CANCELLED',
    'PickerCancelled',
    'expo-file-system/android/src/main/java/expo/modules/filesystem/FileSystemExceptions.kt',
  ],
  [
    'ERR_SHARING_IN_PROGRESS',
    'SharingInProgress',
    'expo-sharing/android/src/main/java/expo/modules/sharing/SharingExceptions.kt',
  ],
  ['ERR_PRINT_INCOMPLETE', 'PrintIncomplete', 'expo-print/ios/ExpoPrintExceptions.swift'],
])('%s is still the code of a library’s error', (_, name, file) => {
  expect(lostFrom(file, `class ${name}Exception`)).toEqual([]);
});

test('expo-router hears the browser’s Back through a plain listener, which an earlier one can silence', () => {
  const listener = "window.addEventListener('popstate', onPopState); return () =>";
  expect(lostFrom('expo-router/build/fork/createMemoryHistory.js', listener)).toEqual([]);
});

test('react-native-web passes `inert` and `onKeyDownCapture` to the page', () => {
  const file = 'react-native-web/dist/modules/forwardedProps/index.js';
  expect(lostFrom(file, 'inert: true', 'onKeyDownCapture: true')).toEqual([]);
});

test.each(['android', 'ios'] as const)('gesture-handler is not built into the app for %s', (platform) => {
  const names = linkedPackages(platform).map(({ name }) => name);
  expect(names).toContain('react-native-screens');
  expect(names).not.toContain('react-native-gesture-handler');
});

test.each(['android', 'ios'] as const)('Bluetooth is built into the app for %s', (platform) => {
  expect(linkedPackages(platform).map(({ name }) => name)).toContain('react-native-ble-manager');
});

test('view-shot’s raw picture on Android is its size and then the bitmap’s own bytes', () => {
  const file = 'react-native-view-shot/android/src/main/java/fr/greweb/reactnativeviewshot/ViewShot.java';
  expect(
    lostFrom(file, '"%d:%d|", size.x, size.y', 'bitmap.copyPixelsToBuffer(', 'Config.ARGB_8888'),
  ).toEqual([]);
});

test('React Native leaves the room for the keyboard to the app, and on Android the bars out of its height', () => {
  const android = 'react-native/ReactAndroid/src/main/java/com/facebook/react';
  expect([
    ...lostFrom(`${android}/ReactRootView.java`, 'int height = imeInsets.bottom - barInsets.bottom;'),
    ...lostFrom(
      `${android}/views/view/WindowUtil.kt`,
      'fun Window.enableEdgeToEdge() { WindowCompat.setDecorFitsSystemWindows(this, false)',
    ),
    ...lostFrom(
      'react-native/React/CoreModules/RCTKeyboardObserver.mm',
      '[userInfo[UIKeyboardFrameEndUserInfoKey] CGRectValue]',
      '@"endCoordinates" : RCTRectDictionaryValue(endFrame)',
    ),
  ]).toEqual([]);
});

test('in expo-router, only the native tabs use the icons that the bundles leave out', () => {
  const router = 'node_modules/expo-router/build';
  const users = readdirSync(path.join(root, router), { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.js') && read(`${router}/${file}`).includes('expo-symbols'),
  );
  expect(users.map((file) => file.split(path.sep)[0])).toEqual(['native-tabs']);
});

test('Android shares a database’s connection unless asked for a new one, and frees it with any one user', () => {
  expect([
    ...lostFrom(`${ANDROID}/SQLiteModule.kt`, '&& !options.useNewConnection }?.let { it.addRef()'),
    ...lostFrom(`${ANDROID}/NativeDatabase.kt`, 'super.sharedObjectDidRelease() this.ref.close()'),
  ]).toEqual([]);
});

test('expo-print hands Android a file without a WebView', () => {
  const file = 'expo-print/android/src/main/java/expo/modules/print/PrintModule.kt';
  expect(
    lostFrom(file, 'options.uri) printDocumentToPrinter(pda, options) continuation.resume(null)'),
  ).toEqual([]);
});

test('a live region needs its Android name, and a view that is not collapsed', () => {
  const manager = 'react-native/ReactAndroid/src/main/java/com/facebook/react/uimanager/ViewProps.kt';
  const view = 'react-native/ReactCommon/react/renderer/components/view/ViewShadowNode.cpp';
  expect([
    ...lostFrom(manager, '"accessibilityLiveRegion"'),
    ...lostFrom(view, 'bool formsStackingContext = !viewProps.collapsable ||'),
  ]).toEqual([]);
});
