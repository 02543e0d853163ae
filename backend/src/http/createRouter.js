import express from 'express';
import {authorizeRequest} from '../middleware/authorizeRequest.js';
import {parseMultipartBody} from '../middleware/parseMultipartBody.js';
import {
  hasRefreshTokenField,
  readRefreshTokenCookie,
  writeRefreshTokenCookie,
} from '../middleware/refreshTokenCookie.js';
import {groupBy} from '../rules/collections.js';
import {executeRoute} from './executeRoute.js';

const MAX_JSON_SIZE = '1mb';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'patch'} method
 * @property {string} path Express path. `:id` is a UUID unless `params` is set.
 * @property {string} summary
 * @property {string | null} permission `null` makes the route public.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [body]
 * @property {boolean} [isReadOnly] Marks a POST that only reads.
 * @property {number} [maxFileBytes] Makes the body multipart, with a `file` field.
 * @property {number} [status] Defaults to 200.
 * @property {import('zod').ZodType} [response] The JSON response.
 * @property {string} [fileType] Media type of a file response. The handler
 *   then returns `{content, fileName, contentType?}`.
 * @property {(context: object) => Promise<unknown>} handler
 * @property {(context: object, result: object) => object} [addSecrets] Adds the
 *   response fields that must not be stored with the operation.
 */

function createBodyParser(route) {
  if (route.maxFileBytes) {
    return parseMultipartBody(route.maxFileBytes);
  }
  return express.json({limit: MAX_JSON_SIZE});
}

function sendResult(response, route, result) {
  response.status(route.status ?? 200).set('Cache-Control', 'no-store');
  if (route.fileType) {
    response
      .attachment(result.fileName)
      .type(result.contentType ?? route.fileType)
      .send(result.content);
  } else if (route.response) {
    response.json(result);
  } else {
    response.end();
  }
}

function createResourceRouter(routes, dependencies) {
  const router = express.Router();
  for (const route of routes) {
    const middleware = [];
    if (route.permission !== null) {
      middleware.push(authorizeRequest(route.permission, dependencies));
    }
    if (route.body) {
      middleware.push(createBodyParser(route));
    }
    if (hasRefreshTokenField(route.body)) {
      middleware.push(readRefreshTokenCookie);
    }
    const changesSession = [route.body, route.response].some(
      hasRefreshTokenField,
    );
    router[route.method](route.path, middleware, async (request, response) => {
      const result = await executeRoute(route, request, dependencies);
      const body = changesSession
        ? writeRefreshTokenCookie(request, response, result)
        : result;
      sendResult(response, route, body);
    });
  }
  return router;
}

function getResourceName(path) {
  return path.split('/')[1];
}

/**
 * Express tests a router's paths one by one, so each resource has its own.
 *
 * @param {Route[]} routes
 */
export function createRouter(routes, dependencies) {
  const routerByResource = new Map();
  for (const [name, resourceRoutes] of groupBy(routes, route =>
    getResourceName(route.path),
  )) {
    routerByResource.set(
      name,
      createResourceRouter(resourceRoutes, dependencies),
    );
  }
  return function routeRequest(request, response, next) {
    const router = routerByResource.get(getResourceName(request.path));
    return router ? router(request, response, next) : next();
  };
}
