// Jest shares a native addon between test files. This one keeps the first file's error class, so that in a
// later file its errors would not be instances of Error.
require('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
