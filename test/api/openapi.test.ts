import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { runScript } from '../support/server-process';

const COMMITTED_PATH = path.join(__dirname, '../../docs/openapi.json');

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

test('docs/openapi.json is what `npm run openapi` writes', async () => {
  const outputPath = test.info().outputPath('openapi.json');

  const result = await runScript(['dev/write-openapi.ts', outputPath], {});

  expect(result).toMatchObject({ exitCode: 0 });
  expect(await readJson(COMMITTED_PATH)).toEqual(await readJson(outputPath));
});
