import {ROUTES} from './routeNames';
import {authScreens} from './screens/authScreens';
import {STACK_SCREENS} from './stackScreens';
import {TAB_SCREENS} from './tabScreens';

function getPaths(screens) {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

/** Gives every screen an address under `basePath`, with a screen to go back to. */
export function createLinking(basePath, isSignedIn) {
  const screens = isSignedIn
    ? {
        [ROUTES.home]: {screens: getPaths(TAB_SCREENS)},
        ...getPaths(STACK_SCREENS),
      }
    : getPaths(authScreens);
  return {
    prefixes: [],
    config: {
      path: basePath,
      initialRouteName: isSignedIn ? ROUTES.home : ROUTES.signIn,
      screens,
    },
  };
}
