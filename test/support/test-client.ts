import { randomUUID } from 'node:crypto';
import { buildPath, IDEMPOTENCY_KEY_HEADER } from '@kitwarden/contract/route';
import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { expect } from '@playwright/test';
import { readSignInCode } from '../../dev/mailbox';

function encodeBody(route, { body, file }) {
  if (!route.isMultipart) {
    return (
      body && new Blob([JSON.stringify(body)], { type: 'application/json' })
    );
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    form.append(name, value);
  }
  if (file) {
    form.append(
      'file',
      file instanceof File ? file : new File([file], 'upload'),
    );
  }
  return form;
}

/**
 * `input` holds `params`, `query`, `body`, `file` (a buffer or a `File`) and
 * `idempotencyKey`. A `rawBody` blob replaces the encoded body.
 */
export function createTestClient(serverUrl, token = null) {
  /** Resolves for any status. `body` is parsed JSON, or else a buffer. */
  async function sendRequest(route, input = {}) {
    const url = `${serverUrl}${buildPath(route, input.params)}?${new URLSearchParams(input.query)}`;
    const response = await fetch(url, {
      method: route.method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(input.idempotencyKey && {
          [IDEMPOTENCY_KEY_HEADER]: input.idempotencyKey,
        }),
      },
      body: input.rawBody ?? encodeBody(route, input),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  /** Resolves to the body of a successful response, which must hold exactly what the contract declares. */
  async function callRoute(route, input = {}) {
    const { status, body } = await sendRequest(route, input);
    if (status >= 300) {
      throw new Error(
        `${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`,
      );
    }
    if (route.response) {
      expect(body).toEqual(route.response.parse(body));
    }
    return body;
  }

  return { token, sendRequest, callRoute };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs in with a mailed code, as the app does. */
export async function signIn(server, email, language = 'en') {
  const anonymous = createTestClient(server.url);
  await anonymous.callRoute(accountRoutes.requestSignInCode, {
    body: { email, language },
  });
  const code = readSignInCode(server.mailbox, email);
  const { token, user } = await anonymous.callRoute(
    accountRoutes.createSession,
    { body: { email, code } },
  );
  return { ...createTestClient(server.url, token), id: user.id, email };
}

export async function createUser(server, alias, language = 'en') {
  const user = await signIn(server, generateEmail(), language);
  await user.callRoute(accountRoutes.updateUser, { body: { alias } });
  return { ...user, alias };
}
