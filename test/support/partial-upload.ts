import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { createPdf } from './gear';
import { listStoredFiles } from './stored-data';

/** Sends half of a PDF, and resolves once the server has started writing it to disk. */
export async function startPartialUpload(server, user, item) {
  const storedFileCount = (await listStoredFiles(server)).length;
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('kind', 'document');
  form.append('type', 'manual');
  form.append('title', 'Manual');
  form.append('file', new Blob([createPdf(256 * 1024)]), 'manual.pdf');
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const splitIndex = Math.floor(body.length / 2);

  const request = createRequest(`${server.url}/items/${item.id}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': encoded.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  // A reset connection is the expected end of an upload that is never finished.
  request.on('error', noop);
  request.write(body.subarray(0, splitIndex));
  await expect
    .poll(() => listStoredFiles(server))
    .toHaveLength(storedFileCount + 1);

  return {
    abort: () => request.destroy(),
    /** Resolves to the response's status. */
    async finish() {
      request.end(body.subarray(splitIndex));
      const [response] = await once(request, 'response');
      await once(response.resume(), 'end');
      return response.statusCode;
    },
  };
}
