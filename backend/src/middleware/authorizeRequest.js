import {ApiError} from '../errors/ApiError.js';
import {assertPermission} from '../rules/permissions.js';
import {verifyAccessToken} from '../services/accounts/accessTokens.js';
import {getActiveAccount} from '../services/accounts/getActiveAccount.js';

/** Sets `request.account`. The role comes from the user's row, not the token. */
export function authorizeRequest(permission, {database, tokenKey, getNow}) {
  return async (request, response, next) => {
    const [scheme, token] = (request.get('Authorization') ?? '').split(' ');
    if (scheme.toLowerCase() !== 'bearer' || !token) {
      throw new ApiError(
        'unauthenticated',
        'Authorization header must contain a Bearer token',
      );
    }
    const identity = verifyAccessToken(token, {tokenKey, now: getNow()});
    request.account = await getActiveAccount(database.db, identity);
    assertPermission(request.account.user, permission);
    next();
  };
}
