const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// Every checkout shares one cache, keyed by each file's content. These also shape what a file compiles to.
const cacheVersion = ['app.config.ts', 'babel.config.js', 'package-lock.json']
  .reduce((hash, file) => hash.update(readFileSync(path.join(__dirname, file))), createHash('sha256'))
  .digest('hex');

module.exports = { ...config, cacheVersion };
