const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;
// Keeps the devices of a company from retrying together after an outage.
const MAX_JITTER_FRACTION = 0.25;

/** Calls `retry` after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  delayMs = FIRST_DELAY_MS;

  constructor(retry) {
    this.retry = retry;
  }

  scheduleRetry() {
    clearTimeout(this.timeoutId);
    const jitterMs = this.delayMs * MAX_JITTER_FRACTION * Math.random();
    this.timeoutId = setTimeout(this.retry, this.delayMs - jitterMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  resetBackoff() {
    clearTimeout(this.timeoutId);
    this.delayMs = FIRST_DELAY_MS;
  }
}
