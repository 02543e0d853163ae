import {TicketDetailScreen} from '../../screens/tickets/TicketDetailScreen';
import {TicketFormScreen} from '../../screens/tickets/TicketFormScreen';
import {TicketListScreen} from '../../screens/tickets/TicketListScreen';
import {ROUTES} from '../routeNames';

export const ticketScreens = [
  {
    name: ROUTES.ticketList,
    path: 'tickets',
    permission: 'tickets.read',
    component: TicketListScreen,
  },
  {
    name: ROUTES.ticketForm,
    path: 'tickets/form',
    permission: 'tickets.write',
    component: TicketFormScreen,
  },
  {
    name: ROUTES.ticketDetail,
    path: 'tickets/:id',
    permission: 'tickets.read',
    component: TicketDetailScreen,
  },
];
