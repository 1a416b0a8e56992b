import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from '@playwright/test';

// In order of preference. The headless shell has no browser UI to start for each page.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Without a UTF-8 locale, Chromium drops a download's non-ASCII file name.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    // Playwright's handler would exit before the other dev servers stop.
    handleSIGINT: false,
  });
}
