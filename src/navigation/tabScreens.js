import {customerTab} from './screens/customerScreens';
import {dashboardTab} from './screens/dashboardScreens';
import {orderTab} from './screens/orderScreens';
import {moreTab} from './screens/settingsScreens';
import {stockTab} from './screens/stockScreens';

export const TAB_SCREENS = [
  dashboardTab,
  customerTab,
  orderTab,
  stockTab,
  moreTab,
];
