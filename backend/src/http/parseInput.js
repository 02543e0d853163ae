import {ApiError, createFieldError} from '../errors/ApiError.js';
import {idParams} from '../schemas/common.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

export function getParamsSchema(route) {
  return route.params ?? (route.path.includes(':id') ? idParams : undefined);
}

function getFieldCode(issue) {
  if (issue.params?.fieldCode) {
    return issue.params.fieldCode;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? 'too_long' : 'too_large';
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string' ? 'too_short' : 'too_small';
  }
  return 'invalid';
}

/** Throws `validation_failed`, with `details.fields` as `{fieldPath: fieldCode}`. */
export function parseInput(schema, input = {}) {
  if (!schema) {
    return {};
  }
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const fields = {};
  const messages = [];
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const fieldPath = issue.path.join('.') || 'body';
    fields[fieldPath] ??= getFieldCode(issue);
    messages.push(`${fieldPath}: ${issue.message}`);
  }
  throw new ApiError('validation_failed', messages.join('; '), {fields});
}

/** An undeclared `q` is refused, because ignoring it would present every record as a match. */
export function parseQuery(schema, query) {
  if (query.q && !schema?.shape.q) {
    throw createFieldError(
      'q',
      'invalid',
      'this route does not support search',
    );
  }
  return parseInput(schema, query);
}
