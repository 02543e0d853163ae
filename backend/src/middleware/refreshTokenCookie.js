import cookieParser from 'cookie-parser';
import {ApiError} from '../errors/ApiError.js';
import {REFRESH_TOKEN_LIFETIME_MS} from '../services/accounts/sessions.js';

export const TRANSPORT_HEADER = 'Refresh-Token-Transport';
const COOKIE_NAME = 'refreshToken';

function getCookieOptions(request) {
  return {
    httpOnly: true,
    sameSite: 'strict',
    // A browser rejects a Secure cookie on a page that it loaded over HTTP.
    secure: !request.get('Origin')?.startsWith('http://'),
    path: '/auth',
  };
}

// A page of another origin cannot send this header together with the cookie, so
// the header also prevents cross-site request forgery.
function usesCookie(request) {
  return request.get(TRANSPORT_HEADER) === 'cookie';
}

function copyCookieToBody(request, response, next) {
  if (usesCookie(request)) {
    const refreshToken = request.cookies[COOKIE_NAME];
    if (!refreshToken) {
      throw new ApiError('unauthenticated', `cookie ${COOKIE_NAME} is missing`);
    }
    request.body = {...request.body, refreshToken};
  }
  next();
}

export const readRefreshTokenCookie = [cookieParser(), copyCookieToBody];

/**
 * If the client asked for it, moves `result.refreshToken` into the cookie, or
 * clears the cookie when there is none. Returns the body to send.
 */
export function writeRefreshTokenCookie(request, response, result) {
  if (!usesCookie(request)) {
    return result;
  }
  const {refreshToken, ...body} = result ?? {};
  const options = getCookieOptions(request);
  if (refreshToken) {
    response.cookie(COOKIE_NAME, refreshToken, {
      ...options,
      maxAge: REFRESH_TOKEN_LIFETIME_MS,
    });
  } else {
    response.clearCookie(COOKIE_NAME, options);
  }
  return body;
}

export function hasRefreshTokenField(schema) {
  return Boolean(schema?.shape?.refreshToken);
}
