import {groupBy} from '../../utils/collections';

/**
 * @typedef {object} Write
 * @property {string} opId Stays the same across retries and restarts.
 * @property {string} resourceName
 * @property {string} recordId
 * @property {'create' | 'update'} type
 * @property {number} baseVersion The version that the user edited; 0 for an unsent record.
 * @property {object} fields `imageKeys` may hold local files beside keys.
 * @property {string[]} [uploadedKeys] The keys of the first entries of `fields.imageKeys`.
 * @property {number | null} scopeVersion The cache's when the write was queued.
 * @property {string} queuedAt
 * @property {StoredError | null} refusal
 * @property {StoredError} [failure] The last temporary failure while pulls succeeded.
 * @property {number} [failureCount]
 */

/** @typedef {{code: string, message: string, details: object, status: number}} StoredError */

/**
 * @typedef {object} Change The queued writes of one record, as the user sees them.
 * @property {string} resourceName
 * @property {string} recordId
 * @property {'create' | 'update'} type
 * @property {object} fields
 * @property {string} queuedAt
 * @property {'waiting' | 'blocked' | 'stalled' | 'refused' | 'conflict'} status
 * @property {StoredError | null} error
 */

const STALLED_FAILURE_COUNT = 3;

/** Whether the write has failed so often that the others no longer wait for it. */
export function isStalled(write) {
  return write.failureCount >= STALLED_FAILURE_COUNT;
}

export function hasFailed(write) {
  return Boolean(write.refusal) || isStalled(write);
}

function isDependentOn(write, earlierWrite) {
  return (
    write.recordId === earlierWrite.recordId ||
    (earlierWrite.type === 'create' &&
      JSON.stringify(write.fields).includes(earlierWrite.recordId))
  );
}

/** The writes that match `isSelected`, and those that depend on them directly or not. */
export function selectWithDependants(writes, isSelected) {
  const selectedWrites = [];
  for (const write of writes) {
    if (
      isSelected(write) ||
      selectedWrites.some(earlierWrite => isDependentOn(write, earlierWrite))
    ) {
      selectedWrites.push(write);
    }
  }
  return selectedWrites;
}

export function selectRecordWithDependants(writes, recordId) {
  return selectWithDependants(writes, write => write.recordId === recordId);
}

function mergeFields(writes) {
  return Object.assign({}, ...writes.map(write => write.fields));
}

/**
 * Merges the writes of a refused record into `edit`. The result and its
 * dependants move to the end, behind any new record that `edit` refers to.
 */
export function replaceRecordWrites(writes, edit) {
  const movedWrites = selectRecordWithDependants(writes, edit.recordId);
  const ownWrites = movedWrites.filter(
    write => write.recordId === edit.recordId,
  );
  const [{type, queuedAt}] = ownWrites;
  return [
    ...writes.filter(write => !movedWrites.includes(write)),
    {...edit, type, queuedAt, fields: mergeFields([...ownWrites, edit])},
    ...movedWrites.filter(write => !ownWrites.includes(write)),
  ];
}

function getStatus(write, blockedWrites) {
  if (write.refusal) {
    return write.refusal.code === 'version_conflict' ? 'conflict' : 'refused';
  }
  if (isStalled(write)) {
    return 'stalled';
  }
  return blockedWrites.includes(write) ? 'blocked' : 'waiting';
}

/** @returns {Change[]} */
export function getChanges(writes) {
  const blockedWrites = selectWithDependants(writes, hasFailed);
  const writesByRecordId = groupBy(writes, write => write.recordId);
  return [...writesByRecordId.values()].map(recordWrites => {
    // A record's later writes are not sent before its first.
    const [write] = recordWrites;
    return {
      resourceName: write.resourceName,
      recordId: write.recordId,
      type: write.type,
      fields: mergeFields(recordWrites),
      queuedAt: write.queuedAt,
      status: getStatus(write, blockedWrites),
      error: hasFailed(write) ? (write.refusal ?? write.failure) : null,
    };
  });
}

/** The entries of `fields.imageKeys` that are local files rather than keys. */
export function getLocalImages({fields}) {
  return (fields.imageKeys ?? []).filter(image => typeof image !== 'string');
}
