import {z} from 'zod';
import {PERMISSIONS} from '../rules/permissions.js';
import {companyResponse} from './company.js';
import {requiredText} from './fields.js';
import {displayName, userResponse} from './users.js';

const MAX_PASSWORD_LENGTH = 200;

export const email = z.string().trim().toLowerCase().max(254).check(z.email());
const newPassword = z.string().min(8).max(MAX_PASSWORD_LENGTH);
const currentPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const code = requiredText(50);

export const registerBody = z
  .object({
    companyName: requiredText(200),
    licenceNo: requiredText(50),
    displayName,
    email,
    password: newPassword,
  })
  .meta({id: 'Registration'});

export const loginBody = z
  .object({email, password: currentPassword})
  .meta({id: 'Credentials'});

export const joinBody = z
  .object({code, displayName, email, password: newPassword})
  .meta({id: 'Join'});

export const changePasswordBody = z
  .object({email, currentPassword, password: newPassword})
  .meta({id: 'PasswordChange'});

export const resetPasswordBody = z
  .object({email, code, password: newPassword})
  .meta({id: 'PasswordReset'});

export const refreshTokenBody = z.object({refreshToken: requiredText(1000)});

export const sessionResponse = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: z.object({
      ...userResponse.shape,
      permissions: z.array(z.enum(PERMISSIONS).meta({id: 'Permission'})),
    }),
    company: companyResponse,
  })
  .meta({id: 'Session'});
