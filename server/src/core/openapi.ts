import {
  API_PREFIX,
  REQUEST_ID_HEADER,
  fileOutput,
  hasJsonBody,
  listPathParameters,
  noOutput,
  redirectOutput,
  type Endpoint,
} from '@dental-shifts/domain/endpoint';
import { errorBodySchema } from '@dental-shifts/domain/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function toJsonSchema(schema: z.ZodType): object {
  return z.toJSONSchema(schema, { io: 'input' });
}

function describeSuccess({ output }: Endpoint): object {
  if (output === noOutput) return { 204: { type: 'null', description: 'Done' } };
  if (output === redirectOutput) return { 302: { type: 'null', description: 'Redirect' } };
  if (output === fileOutput) return { 200: { content: { '*/*': { schema: BINARY_SCHEMA } } } };
  return { 200: toJsonSchema(output) };
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const pathParameters = listPathParameters(endpoint);
  const fields = Object.entries<z.ZodType>(endpoint.input.shape);
  const describeFields = (isInPath: boolean): object =>
    toJsonSchema(z.object(Object.fromEntries(fields.filter(([name]) => pathParameters.includes(name) === isInPath))));

  return {
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'public' ? [] : [{ sessionToken: [] }],
    params: describeFields(true),
    [hasJsonBody(endpoint) ? 'body' : 'querystring']: describeFields(false),
    ...(endpoint.isUpload && { consumes: ['application/octet-stream'], body: BINARY_SCHEMA }),
    ...(endpoint.method !== 'GET' && { headers: toJsonSchema(z.object({ [REQUEST_ID_HEADER]: z.uuid() })) }),
    response: { ...describeSuccess(endpoint), default: toJsonSchema(errorBodySchema) },
  };
}

/** Call before any route is registered. */
export async function serveOpenApiDocument(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dental Shifts API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({
      url,
      schema: route.config?.endpoint ? describeEndpoint(route.config.endpoint) : { hide: true },
    }),
  });
  http.get(`${API_PREFIX}/openapi.json`, () => http.swagger());
}
