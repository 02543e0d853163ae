import {useNavigationState} from '@react-navigation/native';
import {useIsWideLayout} from '../hooks/useLayout';
import {BUSINESS_MENU} from './businessMenu';
import {ROUTES} from './routeNames';

/** Whether the sidebar opens the stack's `route` directly. */
export function isTopLevelRoute(route) {
  return (
    route.name === ROUTES.home ||
    BUSINESS_MENU.some(entry => entry.routeName === route.name)
  );
}

/**
 * Whether the sidebar has opened another screen since `route`. Such a screen
 * unmounts, so that a long history holds no lists in memory.
 */
export function useIsSuperseded(route) {
  const isWide = useIsWideLayout();
  return useNavigationState(
    state =>
      isWide &&
      isTopLevelRoute(route) &&
      state.routes.findLast(isTopLevelRoute)?.key !== route.key,
  );
}
