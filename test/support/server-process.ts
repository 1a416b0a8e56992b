import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function spawnScript(args, variables) {
  return spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { PATH: process.env.PATH, ...variables },
  });
}

/** Runs a TypeScript entry point to its end. `args` starts with the script's path. */
export async function runScript(args, variables) {
  const child = spawnScript(args, variables);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts the production entry point, and resolves once it has logged its port. */
export async function startServerProcess(
  variables,
  scriptPath = 'server/main.ts',
) {
  const child = spawnScript([scriptPath], variables);
  child.stderr.pipe(process.stderr);
  const exit = once(child, 'close');

  const logLines = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"msg":"listening"')) {
        resolve(JSON.parse(line).port);
      } else if (!line.includes('"msg":"request"')) {
        logLines.push(line);
      }
    });
    child.on('close', () =>
      reject(new Error(`${scriptPath} did not start: ${logLines.join('\n')}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    /** Without the access log. */
    logLines,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
