import {createPageResponse, listQuery} from '../schemas/common.js';
import {companyResponse} from '../schemas/company.js';
import {userResponse} from '../schemas/users.js';
import {getCompany} from '../services/company/getCompany.js';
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
    method: 'get',
    path: '/users',
    summary: 'List users',
    permission: 'team.read',
    query: listQuery,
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
];
