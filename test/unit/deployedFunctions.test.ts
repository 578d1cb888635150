import { isBuiltin } from 'node:module';
import { buildSync } from 'esbuild';
import server from '../../functions/package.json';
import app from '../../package.json';
import { calls } from '../../src/domain/calls/list';

const ENTRY = 'functions/src/index.ts';

const { inputs, outputs } = buildSync({
  entryPoints: [ENTRY],
  bundle: true,
  platform: 'node',
  packages: 'external',
  metafile: true,
  write: false,
}).metafile;

function packagesAmong(imports) {
  const names = imports
    .filter(({ path, external }) => external && !isBuiltin(path) && !path.startsWith('.'))
    .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);
  return [...new Set(names)].sort();
}

/** Those that load with that file, which leaves out what it reaches through `import()`. */
function packagesLoadedWith(first) {
  const importsOf = file => inputs[file].imports.filter(({ kind }) => kind !== 'dynamic-import');
  const files = new Set([first]);
  for (const file of files) {
    importsOf(file).forEach(({ path, external }) => external || files.add(path));
  }
  return packagesAmong([...files].flatMap(importsOf));
}

// The emulator would find a missing one among the app's, but a deploy gets only functions/.
test('the server lists every package that it imports', () => {
  const [{ imports }] = Object.values(outputs);

  expect(packagesAmong(imports).filter(name => !server.dependencies[name])).toEqual([]);
});

test.each(Object.keys(server.dependencies).filter(name => app.dependencies[name]))(
  'the server and the app have the same version of %s',
  name => expect(server.dependencies[name]).toBe(app.dependencies[name]),
);

describe('a cold start', () => {
  const basics = [
    'big.js',
    'date-fns',
    'firebase-admin',
    'firebase-functions',
    'ibantools',
    'nanoid',
    'zod',
  ];
  const readOrWriteFiles = ['efactura', 'exports', 'imports', 'payroll', 'statements'];
  const extrasOf = file => packagesLoadedWith(file).filter(name => !basics.includes(name));

  test('loads only the basic packages before it knows its function', () => {
    expect(extrasOf(ENTRY)).toEqual([]);
  });

  test.each([
    ...Object.keys(calls)
      .filter(area => !readOrWriteFiles.includes(area))
      .map(area => `${area}/handlers.ts`),
    'receipts/book.ts',
    'documents/media/endpoint.ts',
  ])('loads no more for %s', file => expect(extrasOf(`functions/src/${file}`)).toEqual([]));

  test.each(readOrWriteFiles)('loads no picture or recognition engine for %s', area => {
    expect(extrasOf(`functions/src/${area}/handlers.ts`).join()).not.toMatch(
      /sharp|pdfium|onnx|tesseract/,
    );
  });
});
