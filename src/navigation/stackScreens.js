import {auditScreens} from './screens/auditScreens';
import {certificateScreens} from './screens/certificateScreens';
import {customerScreens} from './screens/customerScreens';
import {exportScreens} from './screens/exportScreens';
import {financeScreens} from './screens/financeScreens';
import {fulfilmentScreens} from './screens/fulfilmentScreens';
import {importScreens} from './screens/importScreens';
import {opportunityScreens} from './screens/opportunityScreens';
import {orderScreens} from './screens/orderScreens';
import {partnerScreens} from './screens/partnerScreens';
import {productScreens} from './screens/productScreens';
import {reportScreens} from './screens/reportScreens';
import {stockScreens} from './screens/stockScreens';
import {syncScreens} from './screens/syncScreens';
import {teamScreens} from './screens/teamScreens';
import {ticketScreens} from './screens/ticketScreens';

/**
 * The screens that open above the tabs, for users with their `permission`. After
 * a launch, one with `storeNames` waits only for those caches; see CacheLoader.
 */
export const STACK_SCREENS = [
  ...certificateScreens,
  ...customerScreens,
  ...financeScreens,
  ...fulfilmentScreens,
  ...orderScreens,
  ...partnerScreens,
  ...productScreens,
  ...stockScreens,
  ...teamScreens,
  ...ticketScreens,
  ...opportunityScreens,
  ...syncScreens,
  ...auditScreens,
  ...importScreens,
  ...exportScreens,
  ...reportScreens,
];
