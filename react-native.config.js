module.exports = {
  dependencies: {
    // ML Kit reports usage to Google, and iOS has no network permission to remove. Apple Vision reads text there.
    // Its wrapper, expo-mlkit-ocr, is kept off Android by `expo.autolinking` in package.json.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
    // Only the router's drawer and its JavaScript stack use these, and the app has neither. See docs/libraries.md.
    'react-native-gesture-handler': { platforms: { android: null, ios: null } },
    'react-native-reanimated': { platforms: { android: null, ios: null } },
    'react-native-worklets': { platforms: { android: null, ios: null } },
  },
};
