import {createPageResponse} from '../schemas/common.js';
import {
  createOpportunityBody,
  opportunityListQuery,
  opportunityResponse,
  updateOpportunityBody,
} from '../schemas/opportunities.js';
import {
  createOpportunity,
  updateOpportunity,
} from '../services/opportunities/opportunityCommands.js';
import {
  getOpportunity,
  listOpportunities,
} from '../services/opportunities/opportunityQueries.js';

export const opportunityRoutes = [
  {
    method: 'get',
    path: '/opportunities',
    summary: 'List opportunities',
    permission: 'pipeline.read',
    query: opportunityListQuery,
    response: createPageResponse(opportunityResponse),
    handler: listOpportunities,
  },
  {
    method: 'get',
    path: '/opportunities/:id',
    summary: 'Get an opportunity',
    permission: 'pipeline.read',
    response: opportunityResponse,
    handler: getOpportunity,
  },
  {
    method: 'post',
    path: '/opportunities',
    summary: 'Create an opportunity',
    permission: 'pipeline.write',
    body: createOpportunityBody,
    status: 201,
    response: opportunityResponse,
    handler: createOpportunity,
  },
  {
    method: 'patch',
    path: '/opportunities/:id',
    summary: 'Update an opportunity',
    permission: 'pipeline.write',
    body: updateOpportunityBody,
    response: opportunityResponse,
    handler: updateOpportunity,
  },
];
