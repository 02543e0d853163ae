import {createPageResponse} from '../schemas/common.js';
import {
  createTouchpointBody,
  repActivityResponse,
  touchpointListQuery,
  touchpointResponse,
  updateTouchpointBody,
} from '../schemas/touchpoints.js';
import {getRepActivity} from '../services/reports/getRepActivity.js';
import {
  createTouchpoint,
  updateTouchpoint,
} from '../services/touchpoints/touchpointCommands.js';
import {
  getTouchpoint,
  listTouchpoints,
} from '../services/touchpoints/touchpointQueries.js';

export const touchpointRoutes = [
  {
    method: 'get',
    path: '/touchpoints',
    summary: 'List touchpoints',
    permission: 'pipeline.read',
    query: touchpointListQuery,
    response: createPageResponse(touchpointResponse),
    handler: listTouchpoints,
  },
  {
    method: 'get',
    path: '/touchpoints/:id',
    summary: 'Get a touchpoint',
    permission: 'pipeline.read',
    response: touchpointResponse,
    handler: getTouchpoint,
  },
  {
    method: 'post',
    path: '/touchpoints',
    summary: 'Create a touchpoint',
    permission: 'pipeline.write',
    body: createTouchpointBody,
    status: 201,
    response: touchpointResponse,
    handler: createTouchpoint,
  },
  {
    method: 'patch',
    path: '/touchpoints/:id',
    summary: 'Update a touchpoint',
    permission: 'pipeline.write',
    body: updateTouchpointBody,
    response: touchpointResponse,
    handler: updateTouchpoint,
  },
  {
    method: 'get',
    path: '/rep-activity',
    summary: "Get each rep's visits, pipeline and sales of the current month",
    permission: 'repActivity.read',
    response: repActivityResponse,
    handler: getRepActivity,
  },
];
