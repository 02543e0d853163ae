import {MoreScreen} from '../../screens/settings/MoreScreen';
import {ROUTES} from '../routeNames';

export const moreTab = {
  name: ROUTES.more,
  path: 'more',
  permission: 'company.read',
  component: MoreScreen,
  labelKey: 'common.tabs.more',
  icon: 'dots-horizontal-circle-outline',
  selectedIcon: 'dots-horizontal-circle',
};
