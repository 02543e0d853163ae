import {OpportunityBoardScreen} from '../../screens/opportunities/OpportunityBoardScreen';
import {OpportunityFormScreen} from '../../screens/opportunities/OpportunityFormScreen';
import {ROUTES} from '../routeNames';

export const opportunityScreens = [
  {
    name: ROUTES.opportunityBoard,
    path: 'opportunities',
    permission: 'pipeline.read',
    component: OpportunityBoardScreen,
  },
  {
    name: ROUTES.opportunityForm,
    path: 'opportunities/form',
    permission: 'pipeline.write',
    component: OpportunityFormScreen,
  },
];
