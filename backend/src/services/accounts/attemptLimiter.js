import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {DEFAULT_REGISTRATION_LIMIT} from '../../config/environment.js';
import {ApiError} from '../../errors/ApiError.js';
import {hashSecret} from './hashSecret.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_SUBJECT = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

function createLimiter(pool, keyPrefix, points) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    duration: WINDOW_SECONDS,
    keyPrefix,
    points,
  });
}

/** An IPv6 client chooses the last 64 bits of its address, so only the first 64 count. */
function getClientKey(ipAddress) {
  if (!ipaddr.IPv6.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(
      'too_many_requests',
      `more than ${limiter.points} attempts in ${WINDOW_SECONDS} s; retry after ${retryAfterSeconds} s`,
      {retryAfterSeconds},
    );
  }
}

/**
 * Limits failed attempts to guess a secret, per subject and per IP address, and
 * registrations per IP address.
 */
export function createAttemptLimiter(
  pool,
  registrationLimit = DEFAULT_REGISTRATION_LIMIT,
) {
  const subjectLimiter = createLimiter(
    pool,
    'subject',
    MAX_FAILURES_PER_SUBJECT,
  );
  const addressLimiter = createLimiter(
    pool,
    'address',
    MAX_FAILURES_PER_ADDRESS,
  );
  const registrationLimiter = createLimiter(
    pool,
    'registration',
    registrationLimit,
  );

  // An attempt counts before it runs, so that parallel guesses cannot exceed
  // the limit. A successful attempt is then subtracted.
  async function runAttempt({subject, ipAddress}, attempt) {
    const clientKey = getClientKey(ipAddress);
    const subjectKey = hashSecret(`${clientKey} ${subject}`);
    const addressKey = hashSecret(clientKey);
    await consumePoint(subjectLimiter, subjectKey);
    await consumePoint(addressLimiter, addressKey);
    const result = await attempt();
    await subjectLimiter.delete(subjectKey);
    await addressLimiter.reward(addressKey);
    return result;
  }

  function countRegistration(ipAddress) {
    return consumePoint(
      registrationLimiter,
      hashSecret(getClientKey(ipAddress)),
    );
  }

  return {runAttempt, countRegistration};
}
