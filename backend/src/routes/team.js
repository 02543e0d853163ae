import {actionBody, createPageResponse} from '../schemas/common.js';
import {companyResponse, updateCompanyBody} from '../schemas/company.js';
import {handOverBody} from '../schemas/handOvers.js';
import {
  createInviteBody,
  inviteListQuery,
  inviteResponse,
} from '../schemas/invites.js';
import {
  resetCodeResponse,
  updateProfileBody,
  updateUserBody,
  userActionBody,
  userListQuery,
  userResponse,
} from '../schemas/users.js';
import {
  addResetCode,
  createPasswordReset,
} from '../services/accounts/passwordResets.js';
import {getCompany} from '../services/company/getCompany.js';
import {updateCompany} from '../services/company/updateCompany.js';
import {handOverRecords} from '../services/team/handOverRecords.js';
import {
  addInviteCode,
  createInvite,
  getInvite,
  listInvites,
  revokeInvite,
} from '../services/team/invites.js';
import {
  changeUserRole,
  deactivateUser,
  reactivateUser,
  updateProfile,
} from '../services/team/userCommands.js';
import {getUser, listUsers} from '../services/team/userQueries.js';

export const teamRoutes = [
  {
    method: 'get',
    path: '/company',
    summary: "Get the user's company",
    permission: 'company.read',
    response: companyResponse,
    handler: getCompany,
  },
  {
    method: 'patch',
    path: '/company',
    summary: "Update the user's company",
    permission: 'company.write',
    body: updateCompanyBody,
    response: companyResponse,
    handler: updateCompany,
  },
  {
    method: 'get',
    path: '/users',
    summary: 'List users',
    permission: 'team.read',
    query: userListQuery,
    response: createPageResponse(userResponse),
    handler: listUsers,
  },
  {
    method: 'get',
    path: '/users/:id',
    summary: 'Get a user',
    permission: 'team.read',
    response: userResponse,
    handler: getUser,
  },
  {
    method: 'patch',
    path: '/users/:id',
    summary: "Change a user's role",
    permission: 'team.write',
    body: updateUserBody,
    response: userResponse,
    handler: changeUserRole,
  },
  {
    method: 'post',
    path: '/users/:id/deactivate',
    summary: 'Deactivate a user and end their sessions',
    permission: 'team.write',
    body: userActionBody,
    response: userResponse,
    handler: deactivateUser,
  },
  {
    method: 'post',
    path: '/users/:id/reactivate',
    summary: 'Reactivate a user',
    permission: 'team.write',
    body: userActionBody,
    response: userResponse,
    handler: reactivateUser,
  },
  {
    method: 'post',
    path: '/users/:id/reset-code',
    summary: 'Issue a one-time password reset code',
    permission: 'team.write',
    body: actionBody,
    response: resetCodeResponse,
    handler: createPasswordReset,
    addSecrets: addResetCode,
  },
  {
    method: 'patch',
    path: '/profile',
    summary: "Update the user's own profile",
    permission: 'profile.write',
    body: updateProfileBody,
    response: userResponse,
    handler: updateProfile,
  },
  {
    method: 'get',
    path: '/invites',
    summary: 'List invites',
    permission: 'team.write',
    query: inviteListQuery,
    response: createPageResponse(inviteResponse),
    handler: listInvites,
  },
  {
    method: 'get',
    path: '/invites/:id',
    summary: 'Get an invite',
    permission: 'team.write',
    response: inviteResponse,
    handler: getInvite,
  },
  {
    method: 'post',
    path: '/invites',
    summary: 'Create a single-use invite that lasts 7 days',
    permission: 'team.write',
    body: createInviteBody,
    status: 201,
    response: inviteResponse,
    handler: createInvite,
    addSecrets: addInviteCode,
  },
  {
    method: 'post',
    path: '/invites/:id/revoke',
    summary: 'Revoke an invite',
    permission: 'team.write',
    body: actionBody,
    response: inviteResponse,
    handler: revokeInvite,
  },
  {
    method: 'post',
    path: '/hand-overs',
    summary: 'Reassign customers, opportunities and tickets in one transaction',
    permission: 'team.write',
    body: handOverBody,
    status: 204,
    handler: handOverRecords,
  },
];
