import {SearchScreen} from '../../screens/search/SearchScreen';
import {CompanyFormScreen} from '../../screens/team/CompanyFormScreen';
import {CompanyProfileScreen} from '../../screens/team/CompanyProfileScreen';
import {HandOverScreen} from '../../screens/team/HandOverScreen';
import {MemberDetailScreen} from '../../screens/team/MemberDetailScreen';
import {ProfileScreen} from '../../screens/team/ProfileScreen';
import {TeamScreen} from '../../screens/team/TeamScreen';
import {ROUTES} from '../routeNames';

export const teamScreens = [
  {
    name: ROUTES.team,
    path: 'team',
    section: 'more',
    permission: 'team.write',
    component: TeamScreen,
  },
  {
    name: ROUTES.memberDetail,
    path: 'team/:id',
    section: 'more',
    permission: 'team.write',
    component: MemberDetailScreen,
  },
  {
    name: ROUTES.handOver,
    path: 'unassigned',
    section: 'more',
    permission: 'team.write',
    component: HandOverScreen,
  },
  {
    name: ROUTES.profile,
    path: 'profile',
    section: 'more',
    permission: 'profile.write',
    component: ProfileScreen,
  },
  {
    name: ROUTES.companyProfile,
    path: 'company',
    section: 'more',
    permission: 'company.read',
    component: CompanyProfileScreen,
  },
  {
    name: ROUTES.companyForm,
    path: 'company/form',
    section: 'more',
    permission: 'company.write',
    component: CompanyFormScreen,
  },
  {
    name: ROUTES.search,
    path: 'search',
    permission: 'company.read',
    component: SearchScreen,
  },
];
