const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

/**
 * Joins a module and the library code that it uses into one file, and returns that file's path.
 * Metro would bundle the whole library, and run most of it.
 */
module.exports = function treeShake(source) {
  const [{ text }] = buildSync({
    entryPoints: [source],
    absWorkingDir: __dirname,
    bundle: true,
    format: 'esm',
    external: ['react'],
    // Left for Metro to fill in.
    define: { 'process.env.NODE_ENV': 'process.env.NODE_ENV' },
    write: false,
  }).outputFiles;
  const file = path.join(__dirname, '.expo', `${path.parse(source).name}.js`);
  // Another bundler may be reading it.
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== text) {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, text);
  }
  return file;
};
