const teardowns = [];

/** Runs `teardown` after the current test, before those that were added earlier. */
export function addTeardown(teardown) {
  teardowns.unshift(teardown);
}

afterEach(async () => {
  const errors = [];
  for (const teardown of teardowns.splice(0)) {
    try {
      await teardown();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
});
