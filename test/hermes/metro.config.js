// The app's own Metro configuration, with stand-ins for what only the tests ask of Node.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const app = require('../../metro.config');

const inside = (name) => ({ type: 'sourceFile', filePath: path.join(__dirname, 'inside', name) });

function resolveRequest(context, name, platform) {
  const from = context.originModulePath;
  if (name.endsWith('/node-driver')) return inside('driver.ts');
  if (/^(jest-util|jest-message-util)$/.test(name)) return inside('jest-parts.ts');
  // The app's own code and its libraries get none, so that their use of Node fails here as it would on a phone.
  if (/^(node:|better-sqlite3|@napi-rs)/.test(name) && !from.includes('node_modules'))
    return inside('node.ts');
  // Expo's command line reads these from tsconfig.json.
  const located = name
    .replace(/^@\//, `${app.projectRoot}/src/`)
    .replace(/^@test\//, `${app.projectRoot}/test/`);
  return context.resolveRequest(context, located, platform);
}

module.exports = {
  ...app,
  reporter: { update() {} },
  resolver: { ...app.resolver, resolveRequest },
  cacheVersion: app.cacheVersion + readFileSync(require.resolve('./transformer'), 'utf8'),
  transformer: { ...app.transformer, babelTransformerPath: require.resolve('./transformer') },
};
