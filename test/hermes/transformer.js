// Tests may use Buffer and __dirname. They get them for themselves, since libraries behave differently if they see a Buffer.
const path = require('node:path');
const app = require(require('../../metro.config').transformer.babelTransformerPath);

function transform(file) {
  const name = path.relative(file.options.projectRoot, file.filename).replaceAll('\\', '/');
  if (!/^test\/support\/|^src\/.*\.test\.ts$/.test(name)) return app.transform(file);
  const own = `import { Buffer } from '@test/hermes/inside/buffer'; const __dirname = '${path.posix.dirname(name)}';`;
  return app.transform({ ...file, src: own + file.src });
}

module.exports = { ...app, transform };
