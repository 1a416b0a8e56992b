import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorBodySchema } from '@kitwarden/contract/errors';
import { IDEMPOTENCY_KEY_HEADER, type Route } from '@kitwarden/contract/route';
import { z } from 'zod';
import { version } from '../package.json';
import { endpoints } from '../server/endpoints';

const DEFAULT_OUTPUT_PATH = path.join(__dirname, '../docs/openapi.json');

const errorSchema = errorBodySchema.meta({ id: 'Error' });
const binarySchema = z.string().meta({ format: 'binary' });
const writeHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z.string().optional(),
});

type RequestConfig = NonNullable<RouteConfig['request']>;

function describeBody({ body, isMultipart }: Route): RequestConfig['body'] {
  if (isMultipart) {
    const filePart = z.object({ file: binarySchema });
    const schema = body ? body.and(filePart) : filePart;
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeSuccess({
  response,
  responseMime,
}: Route): RouteConfig['responses'] {
  if (!response && !responseMime) {
    return { 204: { description: 'Success' } };
  }
  const content = {
    [responseMime ?? 'application/json']: { schema: response ?? binarySchema },
  };
  return { 200: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, summary, params, query, isPublic } = route;
  const headers = method === 'get' || isPublic ? undefined : writeHeadersSchema;
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    request: { params, query, headers, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorSchema } },
      },
    },
  };
}

function buildDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const { route } of endpoints) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kitwarden API', version },
  });
}

const outputPath = process.argv[2] ?? DEFAULT_OUTPUT_PATH;
writeFileSync(outputPath, `${JSON.stringify(buildDocument(), null, 2)}\n`);
