import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {replaceValue, sendRequest} from './requests.js';

const REFUSAL_STATUSES = [403, 404, 422];

export function extractIds(text) {
  return text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
}

/** The `hiddenIds` that the response contains although the request did not. */
export function findLeakedIds(request, response, hiddenIds) {
  const sentIds = extractIds(JSON.stringify(request));
  return extractIds(response.text ?? '').filter(
    id => hiddenIds.includes(id) && !sentIds.includes(id),
  );
}

/**
 * Sends `request`, whose `field` names a hidden record. A query filter may yield
 * an empty result, as an unknown id does. An id anywhere else must be refused.
 */
export async function assertNoAccess(
  client,
  route,
  request,
  {field, hiddenIds},
) {
  const response = await sendRequest(client, route, request);
  if (response.ok && field.path.startsWith('query.')) {
    const unknownIdRequest = replaceValue(request, field.path, randomUUID());
    const {status} = await sendRequest(client, route, unknownIdRequest);
    expect(response.status).toBe(status);
    expect(response.body.items ?? []).toEqual([]);
  } else {
    expect(REFUSAL_STATUSES, response.text).toContain(response.status);
  }
  expect(findLeakedIds(request, response, hiddenIds)).toEqual([]);
}
