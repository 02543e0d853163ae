import {
  changePasswordBody,
  joinBody,
  loginBody,
  refreshTokenBody,
  registerBody,
  resetPasswordBody,
  sessionResponse,
} from '../schemas/accounts.js';
import {authenticateUser} from '../services/accounts/authenticateUser.js';
import {changePassword} from '../services/accounts/changePassword.js';
import {joinCompany} from '../services/accounts/joinCompany.js';
import {resetPassword} from '../services/accounts/passwordResets.js';
import {registerCompany} from '../services/accounts/registerCompany.js';
import {refreshSession, revokeSession} from '../services/accounts/sessions.js';

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Create a company and its manager',
    permission: null,
    body: registerBody,
    status: 201,
    response: sessionResponse,
    handler: registerCompany,
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    permission: null,
    body: loginBody,
    response: sessionResponse,
    handler: authenticateUser,
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    permission: null,
    body: refreshTokenBody,
    response: sessionResponse,
    handler: refreshSession,
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a refresh token and its successors',
    permission: null,
    body: refreshTokenBody,
    status: 204,
    handler: revokeSession,
  },
  {
    method: 'post',
    path: '/auth/join',
    summary: 'Join a company with an invite code',
    permission: null,
    body: joinBody,
    status: 201,
    response: sessionResponse,
    handler: joinCompany,
  },
  {
    method: 'post',
    path: '/auth/change-password',
    summary: "Change a password and end the user's other sessions",
    permission: null,
    body: changePasswordBody,
    response: sessionResponse,
    handler: changePassword,
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    summary:
      "Set a password with a reset code and end the user's other sessions",
    permission: null,
    body: resetPasswordBody,
    response: sessionResponse,
    handler: resetPassword,
  },
];
