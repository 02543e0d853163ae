import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {TRANSPORT_HEADER} from '../middleware/refreshTokenCookie.js';
import {ROLES} from '../rules/enums.js';
import {getPermissions, getRolesWithPermission} from '../rules/permissions.js';
import {errorResponse} from '../schemas/common.js';
import {getParamsSchema} from './parseInput.js';

const binaryContent = z.string().meta({format: 'binary'});

function describeBody(route) {
  if (route.maxFileBytes) {
    const schema = route.body.extend({file: binaryContent});
    return {required: true, content: {'multipart/form-data': {schema}}};
  }
  return {required: true, content: {'application/json': {schema: route.body}}};
}

function describeResponseContent(route) {
  if (route.fileType) {
    return {[route.fileType]: {schema: binaryContent}};
  }
  return route.response && {'application/json': {schema: route.response}};
}

function describeAccess(route) {
  if (route.permission === null) {
    return {security: []};
  }
  return {
    security: [{accessToken: []}],
    'x-permission': route.permission,
    'x-roles': getRolesWithPermission(route.permission),
  };
}

export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
      operationId: route.handler.name,
      summary: route.summary,
      ...describeAccess(route),
      ...(route.isReadOnly && {'x-read-only': true}),
      request: {
        params: getParamsSchema(route),
        query: route.query,
        body: route.body && describeBody(route),
      },
      responses: {
        [route.status ?? 200]: {
          description: 'Success',
          content: describeResponseContent(route),
        },
        default: {
          description: 'Error',
          content: {'application/json': {schema: errorResponse}},
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Lotwise API',
      version: '0.1.0',
      description: `With the request header \`${TRANSPORT_HEADER}: cookie\`, an HttpOnly cookie replaces the field refreshToken in requests and responses.`,
    },
    'x-permissions-by-role': Object.fromEntries(
      ROLES.map(role => [role, getPermissions({role})]),
    ),
  });
}
