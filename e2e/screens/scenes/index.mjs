import {ACCOUNT_SCENES} from './accountScenes.mjs';
import {DEMO_SCENES} from './demoScenes.mjs';

/**
 * A screen in one state.
 *
 * @typedef {object} Scene
 * @property {string} screen Its key in ROUTES.
 * @property {string} [state] Distinguishes the scenes of one screen.
 * @property {string} [account] A role of the demo company, `newCompany` or
 *   `signedOut`. The default is `manager`.
 * @property {string} [startScreen] The screen to open, if `afterOpen` leads to `screen`.
 * @property {string} [record] The name of the demo record.
 * @property {string} [recordParam] The route param for its id. The default is `id`.
 * @property {object} [params] Other route params.
 * @property {(app: AppDriver) => Promise} [beforeOpen]
 * @property {(app: AppDriver) => Promise} [afterOpen]
 */

/** @type {Scene[]} Grouped by account, because each change of account signs in. */
export const SCENES = [...DEMO_SCENES, ...ACCOUNT_SCENES];

export function getSceneName({screen, state}) {
  return state ? `${screen}-${state}` : screen;
}
