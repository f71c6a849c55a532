// ML Kit reports usage to Google, and iOS has no network permission to remove. Apple Vision reads text there.
// Its wrapper, expo-mlkit-ocr, is kept off Android by `expo.autolinking` in package.json.
module.exports = {
  dependencies: { '@react-native-ml-kit/text-recognition': { platforms: { ios: null } } },
};
