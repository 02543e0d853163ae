import {executeRoute} from '../../backend/src/http/executeRoute.js';
import {routes} from '../../backend/src/routes/index.js';

function matchRoute(method, path) {
  for (const route of routes.filter(candidate => candidate.method === method)) {
    const match = new RegExp(
      `^${route.path.replaceAll(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    ).exec(path);
    if (match) {
      return {route, params: match.groups};
    }
  }
  throw new Error(`no route matches ${method} ${path}`);
}

/** Calls the server's routes as `account`, in this process and without HTTP. */
export function createDemoClient(dependencies, account) {
  function callRoute(method, path, {query = {}, body, file}) {
    const {route, params} = matchRoute(method, path);
    const request = {query, body, file, params, account, ip: '127.0.0.1'};
    return executeRoute(route, request, dependencies);
  }

  const addOpId = body => ({opId: crypto.randomUUID(), ...body});

  return {
    user: account?.user,
    read: (path, query) => callRoute('get', path, {query}),
    create: (path, body, file) =>
      callRoute('post', path, {body: addOpId(body), file}),
    update: (path, body) => callRoute('patch', path, {body: addOpId(body)}),
  };
}
