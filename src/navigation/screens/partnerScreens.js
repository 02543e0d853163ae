import {PartnerDetailScreen} from '../../screens/partners/PartnerDetailScreen';
import {PartnerFormScreen} from '../../screens/partners/PartnerFormScreen';
import {PartnerListScreen} from '../../screens/partners/PartnerListScreen';
import {ROUTES} from '../routeNames';

export const partnerScreens = [
  {
    name: ROUTES.partnerList,
    path: 'partners',
    permission: 'partners.read',
    component: PartnerListScreen,
    storeNames: [],
  },
  {
    name: ROUTES.partnerForm,
    path: 'partners/form',
    permission: 'partners.write',
    component: PartnerFormScreen,
  },
  {
    name: ROUTES.partnerDetail,
    path: 'partners/:id',
    permission: 'partners.read',
    component: PartnerDetailScreen,
  },
];
