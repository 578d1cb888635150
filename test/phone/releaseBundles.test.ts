import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { relative, resolve } from 'node:path';
import { serialise } from '../../src/services/stored';
import { modulesRunBefore } from './launch';
import { read, root, run } from './project';

const BUNDLING_TIMEOUT_MS = 900_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const binaries = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform];
const hermesc = `${root}/node_modules/hermes-compiler/hermesc/${binaries}/hermesc`;

const NOT_FOR_THE_DASHBOARD =
  /editor\/bundle|readyMade|node_modules\/(axios|xss|zod|expo-print|react-hook-form|@shopify\/flash-list|react-native-(chart-kit|webview|image-picker))\//;

const SAVED_DASHBOARD = {
  'session/user': serialise({ id: 'ana', email: 'ana@raboj.test' }),
  'cache/ana/chosenCompany': serialise('gorun'),
  'cache/ana/users/ana': serialise({ id: 'ana', displayName: 'Ana Pop', language: 'ro' }),
  'cache/ana/companies/gorun': serialise({
    id: 'gorun',
    name: 'Gorun SRL',
    address: { city: 'Brașov', county: 'BV' },
    memberUserIds: ['ana'],
  }),
  'cache/ana/companies/gorun/reports/totals': serialise({
    months: { '2026-01': { bank: 1234_00 } },
  }),
};

const folder = mkdtempSync(`${tmpdir()}/raboj-bundles-`);
afterAll(() => rmSync(folder, { recursive: true }));

describe.each(['android', 'ios'])('the release bundle for %s', platform => {
  const bundle = `${folder}/${platform}.js`;
  let sources;

  beforeAll(async () => {
    await run(
      'npx',
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in Gradle's and Xcode's builds, which leave that work to Hermes.
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    const map = JSON.parse(read(`${bundle}.map`));
    sources = map.sources.map(source => relative(root, resolve(root, source)));
  }, BUNDLING_TIMEOUT_MS);

  test('holds the app, the template editor and the phone’s adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['App.tsx', 'editor/bundle.js', 'src/device/createPhoneDevice.ts']),
    );
  });

  test('holds nothing from dev/, test/ or functions/', () => {
    expect(sources.filter(source => /^(dev|test|functions)\//.test(source))).toEqual([]);
  });

  test('holds the build of Firebase that can remember a sign-in on a phone', () => {
    expect(read(bundle).includes('function getReactNativePersistence(')).toBe(true);
  });

  test('holds one copy of Firebase’s core, with which each of its services registers', () => {
    expect(sources.filter(source => source.includes('@firebase/app/'))).toHaveLength(1);
  });

  test('holds only the components of Paper that the app uses', () => {
    expect(sources.filter(source => /react-native-paper.*DataTable/.test(source))).toEqual([]);
  });

  test('draws the saved dashboard with no reply from the network, and without other screens’ libraries', async () => {
    const ran = await modulesRunBefore(
      '1.234,00',
      { code: read(bundle), sources },
      SAVED_DASHBOARD,
    );

    expect(ran).toContain('src/screens/Reports/DashboardFigures.tsx');
    expect(ran.filter(source => NOT_FOR_THE_DASHBOARD.test(source))).toEqual([]);
  });

  test(
    'compiles to Hermes bytecode',
    async () => {
      await run(hermesc, '-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle);

      expect(readFileSync(`${bundle}.hbc`).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    },
    BUNDLING_TIMEOUT_MS,
  );
});
