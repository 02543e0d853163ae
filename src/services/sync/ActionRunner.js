import {subDays} from 'date-fns/subDays';
import {v4 as createUuid} from 'uuid';
import {ApiError, isRefusal} from '../api/ApiError';
import {createSerialRunner} from './taskScheduling';

const RETENTION_DAYS = 30;

function selectRecentActions(storedActions) {
  const oldestTime = subDays(new Date(), RETENTION_DAYS).toISOString();
  return (storedActions ?? []).filter(action => action.sentAt >= oldestTime);
}

function createAlreadyAppliedError(actionName, opId) {
  return new ApiError(
    'action_already_applied',
    `the unanswered action ${actionName} was applied with opId ${opId}`,
  );
}

/**
 * Sends the actions that need a connection. An action's `opId` is stored until
 * the server answers, and every further attempt uses it, so at most one applies.
 */
export class ActionRunner {
  /** `{key, body}` of the last request, while repeating it can only mean a retry. */
  retryableRequest = null;
  runStorageTask = createSerialRunner();

  /** `isOperationApplied(opId)` asks the server. */
  constructor(storage, isOperationApplied) {
    this.storage = storage;
    this.isOperationApplied = isOperationApplied;
  }

  /** Called when a form closes: the same values in a new form may be a second action. */
  endRetries() {
    this.retryableRequest = null;
  }

  /** An `opId` of null removes the entry. */
  storeOpId(actionName, opId) {
    const newActions = opId
      ? [{actionName, opId, sentAt: new Date().toISOString()}]
      : [];
    return this.runStorageTask(() =>
      this.storage.updateValue('actions', actions => [
        ...selectRecentActions(actions).filter(
          action => action.actionName !== actionName,
        ),
        ...newActions,
      ]),
    );
  }

  async markAnswered(actionName) {
    this.endRetries();
    // An entry that remains only causes a notice at the next action of this name.
    await this.storeOpId(actionName, null).catch(() => {});
  }

  /** Rejects once if an earlier attempt was applied, so the user decides about another. */
  async reserveOpId(actionName) {
    const unansweredAction = selectRecentActions(
      await this.storage.readValue('actions'),
    ).find(action => action.actionName === actionName);
    const opId = unansweredAction?.opId ?? createUuid();
    if (unansweredAction && (await this.isOperationApplied(opId))) {
      await this.markAnswered(actionName);
      throw createAlreadyAppliedError(actionName, opId);
    }
    await this.storeOpId(actionName, opId);
    return opId;
  }

  async sendAction(actionName, body, sendBody) {
    // A pull may have brought the version that the unanswered action produced.
    const key = JSON.stringify([actionName, {...body, version: undefined}]);
    const request =
      this.retryableRequest?.key === key
        ? this.retryableRequest
        : {key, body: {...body, opId: await this.reserveOpId(actionName)}};
    this.retryableRequest = request;
    try {
      const result = await sendBody(request.body);
      await this.markAnswered(actionName);
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        await this.markAnswered(actionName);
      }
      throw error.code === 'op_id_reused'
        ? createAlreadyAppliedError(actionName, request.body.opId)
        : error;
    }
  }
}
