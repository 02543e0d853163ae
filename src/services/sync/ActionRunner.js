import {v4 as createUuid} from 'uuid';
import {isRefusal} from '../api/ApiError';

/**
 * Sends the actions that need a connection. An action that got no answer is
 * sent again with its first `opId` and `version`, so it is applied only once.
 */
export class ActionRunner {
  unansweredBodyByKey = new Map();

  async sendAction(actionName, body, sendBody) {
    // A pull may have brought the version that the unanswered action produced.
    const key = JSON.stringify([actionName, {...body, version: undefined}]);
    const requestBody = this.unansweredBodyByKey.get(key) ?? {
      ...body,
      opId: createUuid(),
    };
    this.unansweredBodyByKey.set(key, requestBody);
    try {
      const result = await sendBody(requestBody);
      this.unansweredBodyByKey.delete(key);
      return result;
    } catch (error) {
      if (isRefusal(error)) {
        this.unansweredBodyByKey.delete(key);
      }
      throw error;
    }
  }
}
