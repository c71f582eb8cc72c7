import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';

import { healthOperations } from './http/health.js';
import type { Operation } from './http/operation.js';
import { authOperations } from './modules/auth/operations.js';
import { automationOperations } from './modules/automation/operations.js';
import { commandOperations } from './modules/commands/operations.js';
import { feedbackOperations } from './modules/feedback/operations.js';
import { feedbackSendResultSchema } from './modules/feedback/schemas.js';
import { siteOperations } from './modules/sites/operations.js';
import { problemSchema } from './problem.js';
import { serverEventsSchema } from './realtime/schemas.js';

const operations: Record<string, Operation> = {
  ...authOperations,
  ...siteOperations,
  ...commandOperations,
  ...feedbackOperations,
  ...automationOperations,
  ...healthOperations,
};

function describeContent({ response, isDownload }: Operation): ResponseConfig['content'] {
  if (isDownload) return { '*/*': { schema: { type: 'string', format: 'binary' } } };
  return response && { 'application/json': { schema: response } };
}

function describeOperation(operationId: string, operation: Operation): RouteConfig {
  const { method, path, summary, access, params, query, body, multipartBody } = operation;
  return {
    operationId,
    method,
    path,
    summary,
    security: access === 'public' ? [] : [{ session: access === 'manager' ? ['manager'] : [] }],
    request: {
      params,
      query,
      body: body && {
        required: true,
        content: {
          'application/json': { schema: body },
          ...(multipartBody && { 'multipart/form-data': { schema: multipartBody } }),
        },
      },
    },
    responses: {
      [operation.status ?? 200]: { description: 'Success', content: describeContent(operation) },
      default: {
        description: 'Failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const [operationId, operation] of Object.entries(operations)) {
    registry.registerPath(describeOperation(operationId, operation));
  }

  const definitions = [...registry.definitions, serverEventsSchema, feedbackSendResultSchema];
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Mildair API', version: '1.0.0' },
  });
}
