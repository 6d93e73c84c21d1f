import { z } from 'zod';
import { adminApi } from './admin/api';
import { api } from './api';
import { defaultMaxBytes, type Endpoint, rateOf, ratePerMinute } from './endpoint';
import { errorBody } from './errors';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _dialect, ...converted } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return converted;
}

function parameters(place: string, schema: z.ZodType | undefined) {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const json = (schema: object) => ({ 'application/json': { schema } });
const file = { 'application/octet-stream': {} };

function operation(operationId: string, endpoint: Endpoint) {
  const { access, body, upload, response, download, statuses = [200] } = endpoint;
  const answered = response ? json(jsonSchema(response, 'output')) : download && file;
  const sent = body ? json(jsonSchema(body, 'input')) : upload && file;
  const scheme = access === 'customer' || access === 'apiKey' ? access : 'staff';
  return {
    operationId,
    summary: endpoint.summary,
    security: access === 'guest' ? [] : [{ [scheme]: [] }],
    'x-access': access,
    'x-requests-per-minute': ratePerMinute[rateOf(endpoint)],
    'x-max-body-bytes': endpoint.maxBytes ?? defaultMaxBytes,
    parameters: [
      ...parameters('path', endpoint.params),
      ...parameters('query', endpoint.query),
      ...parameters('header', endpoint.headers),
    ],
    ...(sent && { requestBody: { required: true, content: sent } }),
    responses: {
      ...(answered
        ? Object.fromEntries(statuses.map((status) => [status, { description: 'Done', content: answered }]))
        : { 204: { description: 'Done' } }),
      default: { description: 'Refused or failed', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(version: string) {
  const paths: Record<string, Record<string, object>> = {
    '/api/openapi.json': {
      get: {
        operationId: 'getOpenApi',
        summary: 'This document',
        security: [],
        responses: { 200: { description: 'Done' } },
      },
    },
  };
  for (const [prefix, endpoints] of [
    ['', api],
    ['admin.', adminApi],
  ] as const) {
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(prefix + name, endpoint) };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Ferretería', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBody, 'output') },
      securitySchemes: {
        customer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        apiKey: { type: 'http', scheme: 'bearer' },
        staff: { type: 'apiKey', in: 'cookie', name: 'staff_session' },
      },
    },
  };
}
