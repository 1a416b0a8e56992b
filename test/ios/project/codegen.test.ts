import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { ROOT_DIRECTORY, runReactNativeScript } from './commands';

let outputDirectory: string;

function getSpecNames(): string[] {
  return Object.keys(dependencies).flatMap(packageName => {
    const manifestPath = path.join(
      ROOT_DIRECTORY,
      'node_modules',
      packageName,
      'package.json',
    );
    return (
      JSON.parse(fs.readFileSync(manifestPath, 'utf8')).codegenConfig?.name ??
      []
    );
  });
}

beforeEach(() => {
  outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'kitwarden-codegen-'),
  );
});

afterEach(() => fs.rmSync(outputDirectory, { recursive: true }));

test('codegen generates the native interface of every library that has a spec', () => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = fs
    .readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .map(entry => entry.name);
  expect(generatedNames).toEqual(
    expect.arrayContaining(['RCTAppDependencyProvider.mm', ...getSpecNames()]),
  );
});
