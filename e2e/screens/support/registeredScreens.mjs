import {readdirSync, readFileSync} from 'node:fs';

const REGISTRY_URL = new URL(
  '../../../src/navigation/screens/',
  import.meta.url,
);
const REGISTRATION_PATTERN = /name: ROUTES\.(\w+),[^}]*?path: '(.+?)'/g;

/**
 * The path of each screen by its key in ROUTES. The registry imports React
 * Native, which Node cannot load, so it is read as text.
 */
export const PATH_BY_SCREEN = new Map(
  readdirSync(REGISTRY_URL)
    .map(fileName => readFileSync(new URL(fileName, REGISTRY_URL), 'utf8'))
    .flatMap(source => [...source.matchAll(REGISTRATION_PATTERN)])
    .map(([, screen, path]) => [screen, path]),
);

/** The `params` that the screen's path does not name go into the query. */
export function buildScreenUrl(screen, params = {}) {
  const query = new URLSearchParams(params);
  const path = PATH_BY_SCREEN.get(screen).replace(/:(\w+)/, (_, name) => {
    query.delete(name);
    return params[name];
  });
  return `/app/${path}?${query}`;
}

export function getScreenUrlPattern(screen) {
  const path = PATH_BY_SCREEN.get(screen).replace(/:\w+/, '[\\w-]+');
  return new RegExp(`/app/${path}(\\?|$)`);
}
