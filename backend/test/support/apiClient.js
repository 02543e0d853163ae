import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {expect} from 'vitest';
import {routes} from '../../src/routes/index.js';
import {errorResponse} from '../../src/schemas/common.js';
import {signAccessToken} from '../../src/services/accounts/accessTokens.js';
import {getClientAddress, getNow, JWT_SECRET, server} from './testServer.js';

function findRoute(method, path) {
  return routes.find(
    route =>
      route.method === method &&
      new RegExp(`^${route.path.replaceAll(/:\w+/g, '[^/]+')}$`).test(path),
  );
}

/** Fails if the response lacks a documented field or has an undocumented one. */
function assertDocumentedResponse(method, url, response) {
  const [path] = url.split('?');
  const schema = response.ok ? findRoute(method, path).response : errorResponse;
  if (schema) {
    expect(response.body).toEqual(schema.parse(response.body));
  }
}

/**
 * A client for `user`, or an anonymous one. `get`, `post` and `patch` return
 * the response; `read` and `create` return its body and throw on a refusal.
 */
export function createApiClient(user) {
  function buildRequest(method, url) {
    const request = supertest(server)[method](url);
    request.set('X-Forwarded-For', getClientAddress());
    if (user) {
      request.auth(
        signAccessToken(user, {tokenKey: JWT_SECRET, now: getNow()}),
        {type: 'bearer'},
      );
    }
    return request;
  }

  async function sendRequest(method, url, {query, body}) {
    const response = await buildRequest(method, url).query(query).send(body);
    assertDocumentedResponse(method, url, response);
    return response;
  }

  function getSuccessBody(response) {
    if (!response.ok) {
      const {method, url} = response.request;
      throw new Error(
        `${method} ${url} returned ${response.status}: ${response.text}`,
      );
    }
    return response.body;
  }

  const get = (url, query = {}) => sendRequest('get', url, {query});
  const post = (url, body) =>
    sendRequest('post', url, {query: {}, body: {opId: randomUUID(), ...body}});
  const patch = (url, body) =>
    sendRequest('patch', url, {query: {}, body: {opId: randomUUID(), ...body}});

  return {
    user,
    buildRequest,
    get,
    post,
    patch,
    read: (url, query) => get(url, query).then(getSuccessBody),
    create: (url, body) => post(url, body).then(getSuccessBody),
    update: (url, body) => patch(url, body).then(getSuccessBody),
  };
}
