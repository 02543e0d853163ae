import {certificateScreens} from './screens/certificateScreens';
import {customerScreens} from './screens/customerScreens';
import {financeScreens} from './screens/financeScreens';
import {fulfilmentScreens} from './screens/fulfilmentScreens';
import {orderScreens} from './screens/orderScreens';
import {partnerScreens} from './screens/partnerScreens';
import {productScreens} from './screens/productScreens';
import {stockScreens} from './screens/stockScreens';

/** The screens that open above the tabs, for users with their `permission`. */
export const STACK_SCREENS = [
  ...certificateScreens,
  ...customerScreens,
  ...financeScreens,
  ...fulfilmentScreens,
  ...orderScreens,
  ...partnerScreens,
  ...productScreens,
  ...stockScreens,
];
