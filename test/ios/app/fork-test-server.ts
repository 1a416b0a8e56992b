import { fork } from 'node:child_process';
import { once } from 'node:events';

export type ForkedServer = Awaited<ReturnType<typeof forkTestServer>>;

/** The real server, in a child process because this one has React Native's globals. */
export async function forkTestServer() {
  const child = fork(require.resolve('./server-main'), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  async function receiveMessage(): Promise<string> {
    const [message] = await Promise.race([
      once(child, 'message'),
      exit.then(([exitCode]) => {
        throw new Error(`The test server exited with code ${exitCode}.`);
      }),
    ]);
    return message;
  }

  return {
    url: await receiveMessage(),
    readSignInCode(email: string) {
      child.send(email);
      return receiveMessage();
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
