import jwt from 'jsonwebtoken';
import {ApiError} from '../../errors/ApiError.js';

const ALGORITHM = 'HS256';
const LIFETIME = '15m';

function getUnixSeconds(date) {
  return Math.floor(date.getTime() / 1000);
}

export function signAccessToken(user, {tokenKey, now}) {
  const claims = {
    companyId: user.companyId,
    role: user.role,
    tokenVersion: user.tokenVersion,
    iat: getUnixSeconds(now),
  };
  return jwt.sign(claims, tokenKey, {
    algorithm: ALGORITHM,
    expiresIn: LIFETIME,
    subject: user.id,
  });
}

export function verifyAccessToken(token, {tokenKey, now}) {
  try {
    const claims = jwt.verify(token, tokenKey, {
      algorithms: [ALGORITHM],
      clockTimestamp: getUnixSeconds(now),
    });
    return {
      companyId: claims.companyId,
      userId: claims.sub,
      tokenVersion: claims.tokenVersion,
    };
  } catch (error) {
    throw new ApiError(
      'unauthenticated',
      `access token is invalid: ${error.message}`,
    );
  }
}
