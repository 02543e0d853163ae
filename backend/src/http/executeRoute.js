import {createFieldError} from '../errors/ApiError.js';
import {createContext, runCommand} from '../services/common/context.js';
import {runOperationOnce} from '../services/common/operations.js';
import {getParamsSchema, parseInput, parseQuery} from './parseInput.js';

function parseRequest(route, request) {
  if (route.maxFileBytes && !request.file) {
    throw createFieldError(
      'file',
      'required',
      'multipart field file is required',
    );
  }
  return {
    params: parseInput(getParamsSchema(route), request.params),
    query: parseQuery(route.query, request.query),
    body: parseInput(route.body, request.body),
    file: request.file,
  };
}

/**
 * Validates the request and calls `route.handler`. A signed-in user's write
 * runs in one transaction, and at most once per `opId`.
 */
export async function executeRoute(route, request, dependencies) {
  const input = parseRequest(route, request);
  const {opId, ...body} = input.body;
  const context = {
    ...createContext(dependencies, request.account),
    ...input,
    body,
    ipAddress: request.ip,
  };

  if (route.method === 'get' || route.isReadOnly || route.permission === null) {
    return route.handler(context);
  }
  const result = await runCommand(context, commandContext =>
    opId
      ? runOperationOnce(commandContext, opId, route)
      : route.handler(commandContext),
  );
  return route.addSecrets ? route.addSecrets(context, result) : result;
}
