import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {BUSINESS_MENU} from './businessMenu';
import {ROUTES} from './routeNames';
import {STACK_SCREENS} from './stackScreens';
import {TAB_SCREENS} from './tabScreens';

const TAB_ENTRIES = TAB_SCREENS.map(tab => ({
  ...tab,
  routeName: tab.name,
  isTab: true,
}));
export const SIDEBAR_ENTRIES = [
  ...TAB_ENTRIES.slice(0, -1),
  ...BUSINESS_MENU,
  ...TAB_ENTRIES.slice(-1),
];

/** Each screen's `section`, or else the first segment of its path. */
const SECTION_BY_ROUTE_NAME = Object.fromEntries(
  [...TAB_SCREENS, ...STACK_SCREENS].map(({name, path, section}) => [
    name,
    section ?? path.split('/')[0],
  ]),
);

/** The entry of the topmost screen in the stack that has one among `entries`. */
export function findSelectedEntry(entries, state) {
  return state.routes
    .map(route =>
      route.name === ROUTES.home
        ? (getFocusedRouteNameFromRoute(route) ?? ROUTES.dashboard)
        : route.name,
    )
    .map(routeName =>
      entries.find(
        entry =>
          SECTION_BY_ROUTE_NAME[entry.routeName] ===
          SECTION_BY_ROUTE_NAME[routeName],
      ),
    )
    .findLast(Boolean);
}
