import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY, runReactNativeScript } from './commands';

const HERMES_COMPILER = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const HERMES_MAGIC_BYTES = 'c61fbc03c103191f';

let outputDirectory: string;
let bundlePath: string;
/** Every bundled file, relative to `ROOT_DIRECTORY`. */
let sourcePaths: string[];

function hasPodspec(packageDirectory: string) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, packageDirectory))
    .some(name => name.endsWith('.podspec'));
}

function getBundledNativeLibraries() {
  const packageDirectories = sourcePaths.flatMap(
    sourcePath => sourcePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(packageDirectories)]
    .filter(directory => directory !== 'node_modules/react-native')
    .filter(hasPodspec);
}

function getLinkedLibraries() {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  return Object.values<{ root: string; platforms: { ios: object | null } }>(
    config.dependencies,
  )
    .filter(({ platforms }) => platforms.ios)
    .map(({ root }) => path.relative(ROOT_DIRECTORY, root));
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kitwarden-bundle-'));
  bundlePath = path.join(outputDirectory, 'main.jsbundle');
  runReactNativeScript('cli.js', [
    'bundle',
    '--platform=ios',
    '--dev=false',
    // Xcode also leaves minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  sourcePaths = sourceMap.sources.map((absolutePath: string) =>
    path.relative(ROOT_DIRECTORY, absolutePath),
  );
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test('contains the app and the iOS adapters', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['app/App.tsx', 'native/ios-device.ts']),
  );
});

test('contains nothing from dev/, test/ or server/', () => {
  expect(
    sourcePaths.filter(sourcePath => /^(dev|test|server)\//.test(sourcePath)),
  ).toEqual([]);
});

test('imports only native libraries that are linked', () => {
  const bundledLibraries = getBundledNativeLibraries();

  expect(bundledLibraries).toContain('node_modules/react-native-mmkv');
  expect(getLinkedLibraries()).toEqual(
    expect.arrayContaining(bundledLibraries),
  );
});

// On Linux, hermesc is published for x64 only.
const testWithHermes =
  process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test;

testWithHermes('compiles to Hermes bytecode', () => {
  const bytecodePath = path.join(outputDirectory, 'main.hbc');

  execFileSync(HERMES_COMPILER, [
    '-emit-binary',
    '-O0',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  expect(fs.readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(
    HERMES_MAGIC_BYTES,
  );
});
