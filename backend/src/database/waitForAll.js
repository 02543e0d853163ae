const IN_FAILED_TRANSACTION = '25P02';

/**
 * `Promise.all` for the steps of one connection, which sends their statements
 * without waiting for each result. It waits for every step also after a failure,
 * because a step that continued would run outside its transaction.
 */
export async function waitForAll(steps) {
  const outcomes = await Promise.allSettled(steps);
  const errors = outcomes
    .filter(outcome => outcome.status === 'rejected')
    .map(outcome => outcome.reason);
  if (errors.length > 0) {
    // The statements that follow a failed one report only that it failed.
    throw (
      errors.find(error => error.cause?.code !== IN_FAILED_TRANSACTION) ??
      errors[0]
    );
  }
  return outcomes.map(outcome => outcome.value);
}
