// The library takes Node's Buffer as a sign that TextDecoder is complete. A phone has no Buffer, and Expo's
// TextDecoder, which these presets install, knows UTF-8 only.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
