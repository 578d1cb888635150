import { isBuiltin } from 'node:module';
import { buildSync } from 'esbuild';
import server from '../../functions/package.json';
import app from '../../package.json';

function importedPackages() {
  const { metafile } = buildSync({
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const [{ imports }] = Object.values(metafile.outputs);
  return imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);
}

// The emulator would find a missing one among the app's, but a deploy gets only functions/.
test('the server lists every package that it imports', () => {
  expect(importedPackages().filter(name => !server.dependencies[name])).toEqual([]);
});

test.each(Object.keys(server.dependencies).filter(name => app.dependencies[name]))(
  'the server and the app have the same version of %s',
  name => expect(server.dependencies[name]).toBe(app.dependencies[name]),
);
