import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a script of the react-native package. Returns stdout, and throws on failure. */
export function runReactNativeScript(scriptPath: string, args: string[]) {
  return execFileSync(
    process.execPath,
    [`node_modules/react-native/${scriptPath}`, ...args],
    {
      cwd: ROOT_DIRECTORY,
      // With Jest's NODE_ENV, Babel would not compile as it does for a release.
      env: { ...process.env, NODE_ENV: 'production' },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: 'pipe',
    },
  );
}
