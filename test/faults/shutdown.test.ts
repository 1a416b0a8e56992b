import { once } from 'node:events';
import { connect } from 'node:net';
import { createItem, getItem } from '../support/gear';
import { connectLiveClient } from '../support/live-client';
import { startPartialUpload } from '../support/partial-upload';
import { expect, test } from './fault-fixtures';

async function openConnection(serverProcess) {
  const socket = connect(new URL(serverProcess.url).port, '127.0.0.1');
  await once(socket, 'connect');
  return socket.setEncoding('utf8');
}

function waitUntilPortIsClosed(serverProcess) {
  const probePort = () =>
    openConnection(serverProcess).then(
      socket => socket.destroy(),
      error => error,
    );
  return expect.poll(async () => (await probePort()).code).toBe('ECONNREFUSED');
}

async function exchangeText(socket, text) {
  socket.write(text);
  const [reply] = await once(socket, 'data');
  return reply;
}

test('SIGTERM finishes an upload in flight', async ({
  server,
  startProcess,
  owner,
}) => {
  const item = await createItem(owner);
  const serverProcess = await startProcess();
  const upload = await startPartialUpload(
    { ...server, url: serverProcess.url },
    owner,
    item,
  );

  const exit = serverProcess.stop('SIGTERM');
  await waitUntilPortIsClosed(serverProcess);

  expect(await upload.finish()).toBe(200);
  expect(await exit).toBe(0);
  expect((await getItem(owner, item.id)).documents).toHaveLength(1);
});

test("SIGTERM closes a reverse proxy's busy keep-alive connection", async ({
  startProcess,
}) => {
  const serverProcess = await startProcess();
  const socket = await openConnection(serverProcess);
  // The interim reply proves that the request is in flight.
  await exchangeText(
    socket,
    'POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n',
  );
  const exit = serverProcess.stop('SIGTERM');
  await waitUntilPortIsClosed(serverProcess);
  await exchangeText(socket, '{}');

  const reply = await exchangeText(
    socket,
    'GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n',
  );

  expect(reply).toContain('Connection: close');
  expect(await exit).toBe(0);
});

test('SIGTERM closes live sockets in the way that makes apps reconnect', async ({
  startProcess,
  owner,
}) => {
  const serverProcess = await startProcess();
  const { disconnection } = await connectLiveClient(
    serverProcess.url,
    owner.token,
  );

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
  expect(await disconnection).toBe('transport close');
});
