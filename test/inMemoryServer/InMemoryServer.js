import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {addTeardown} from '../teardown';
import {Accounts} from './Accounts';
import {
  assertMatchesSchema,
  ERROR_SCHEMA,
  fillDefaults,
  findRoute,
} from './contract';
import {findRecordSchema, RecordStorage} from './RecordStorage';
import {Refusal} from './Refusal';

async function readRequest(message) {
  const url = new URL(message.url, 'http://127.0.0.1');
  const bodyText = await readText(message);
  const isJson = message.headers['content-type']?.includes('application/json');
  return {
    name: `${message.method} ${url.pathname}`,
    path: url.pathname,
    route: findRoute(message.method, url.pathname),
    query: Object.fromEntries(url.searchParams),
    body: isJson && bodyText ? JSON.parse(bodyText) : {},
    accessToken: message.headers.authorization?.replace('Bearer ', ''),
  };
}

function matchesRequest(routeName, {name, route}) {
  return routeName === name || routeName === `${route.method} ${route.path}`;
}

/**
 * Serves every route of openapi.json for one company, with no business rules.
 * A `routeName` is a method and a path, such as `POST /orders/{id}/submit`.
 */
export class InMemoryServer {
  company = {
    id: randomUUID(),
    name: 'Hengkang Medical',
    timeZone: 'Asia/Shanghai',
    nearExpiryDays: 90,
  };
  records = new RecordStorage(this.company.id);
  accounts = new Accounts(this.records, this.company);
  scopeVersion = 1;
  /** While false, every request is dropped. */
  isReachable = true;

  requests = [];
  faults = [];
  errors = [];
  operationByOpId = new Map();
  handlers = Object.entries({
    'POST /auth/register': ({body}) => this.accounts.registerCompany(body),
    'POST /auth/login': ({body}) => this.accounts.signIn(body),
    'POST /auth/refresh': ({body}) => this.accounts.refreshSession(body),
    'POST /auth/logout': ({body}) => this.accounts.revokeSession(body),
    'GET /company': () => this.company,
    'GET /operation-status': ({query}) => ({
      isApplied: this.operationByOpId.has(query.opId),
    }),
  });

  /** `handler({path, query, body, user})` returns the fields that the test needs. */
  handleRoute(routeName, handler) {
    this.handlers.unshift([routeName, handler]);
  }

  refuseNextRequest(routeName, {status, code, details}) {
    this.faults.push({routeName, refusal: new Refusal(status, code, details)});
  }

  dropNextRequest(routeName) {
    this.faults.push({routeName, dropsRequest: true});
  }

  /** The request takes effect, and then the connection closes. */
  dropNextResponse(routeName) {
    this.faults.push({routeName, dropsResponse: true});
  }

  getRequests(routeName) {
    return this.requests.filter(request => matchesRequest(routeName, request));
  }

  takeFault(request) {
    const index = this.faults.findIndex(({routeName}) =>
      matchesRequest(routeName, request),
    );
    return index === -1 ? {} : this.faults.splice(index, 1)[0];
  }

  /** An action only increments the version. Any other route gets its schema's defaults. */
  handleResourceRequest({route, path, query, body: {opId, ...fields}}) {
    const [, resourceName, id] = path.split('/');
    if (!findRecordSchema(resourceName)) {
      return undefined;
    }
    const {records, scopeVersion} = this;
    const subpath = route.path.slice(`/${resourceName}`.length) || '/';
    switch (`${route.method} ${subpath.replace(/\}\/.+/, '}/{action}')}`) {
      case 'GET /':
        return {...records.getPage(resourceName, query), scopeVersion};
      case 'GET /{id}':
        return records.getRecord(resourceName, id);
      case 'POST /':
        return records.insertRecord(resourceName, fields);
      case 'PATCH /{id}':
        return records.updateRecord(resourceName, id, fields);
      case 'POST /{id}/{action}':
        return records.updateRecord(resourceName, id, {
          version: fields.version,
        });
      default:
        return undefined;
    }
  }

  runHandler(request) {
    const [, handler] =
      this.handlers.find(([name]) => matchesRequest(name, request)) ?? [];
    return handler ? handler(request) : this.handleResourceRequest(request);
  }

  async runOperationOnce(request) {
    const {opId} = request.body;
    const requestKey = JSON.stringify([request.name, request.body]);
    if (!this.operationByOpId.has(opId)) {
      const result = await this.runHandler(request);
      this.operationByOpId.set(opId, {requestKey, result});
    }
    const operation = this.operationByOpId.get(opId);
    if (operation.requestKey !== requestKey) {
      throw new Refusal(409, 'op_id_reused', {opId});
    }
    return operation.result;
  }

  async executeRequest(request, refusal) {
    const {roles, bodySchema, responseSchema, status, mediaType} =
      request.route;
    request.user =
      roles && this.accounts.authorizeUser(request.accessToken, roles);
    if (bodySchema) {
      assertMatchesSchema(bodySchema, request.body, `body of ${request.name}`);
    }
    if (refusal) {
      throw refusal;
    }
    const result = await (request.body.opId
      ? this.runOperationOnce(request)
      : this.runHandler(request));
    return {status, mediaType, schema: responseSchema, result};
  }

  async createResponse(request, refusal) {
    try {
      return await this.executeRequest(request, refusal);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const {status, code, message, details} = error;
      const result = {error: {code, message, details}};
      return {
        status,
        mediaType: 'application/json',
        schema: ERROR_SCHEMA,
        result,
      };
    }
  }

  async answerRequest(request, response) {
    if (!request.route) {
      throw new Error(`${request.name} is not a route of openapi.json`);
    }
    this.requests.push(request);
    const fault = this.isReachable
      ? this.takeFault(request)
      : {dropsRequest: true};
    const answer =
      !fault.dropsRequest &&
      (await this.createResponse(request, fault.refusal));
    if (!answer || fault.dropsResponse) {
      response.destroy();
      return;
    }
    const {status, mediaType, schema, result} = answer;
    let content = result;
    if (schema) {
      const body = fillDefaults(schema, result);
      assertMatchesSchema(schema, body, `response to ${request.name}`);
      content = JSON.stringify(body);
    }
    response.writeHead(status, mediaType && {'Content-Type': mediaType});
    response.end(content);
  }
}

/** Listens on a loopback port until the test ends. A contract violation fails the test. */
export async function startInMemoryServer() {
  const server = new InMemoryServer();
  const listener = createServer((message, response) => {
    readRequest(message)
      .then(request => server.answerRequest(request, response))
      .catch(error => {
        if (message.complete) {
          server.errors.push(error);
        }
        response.destroy();
      });
  });
  await new Promise(resolve => listener.listen(0, '127.0.0.1', resolve));
  server.url = `http://127.0.0.1:${listener.address().port}`;
  addTeardown(() => {
    listener.close();
    listener.closeAllConnections();
    if (server.errors.length > 0) {
      throw server.errors[0];
    }
  });
  return server;
}
