const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const BUNDLE = path.join(__dirname, 'bundle.js');

/** Writes the editor's script as a string that the app can import. Call it before bundling the app. */
function buildEditor() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari15'],
  });
  const source = `exports.EDITOR_SCRIPT = ${JSON.stringify(outputFiles[0].text)};\n`;
  // Another bundler may be reading or watching the file.
  if (!existsSync(BUNDLE) || readFileSync(BUNDLE, 'utf8') !== source) {
    writeFileSync(BUNDLE, source);
  }
}

module.exports = { buildEditor };
