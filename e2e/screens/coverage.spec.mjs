import {expect, test} from '@playwright/test';
import {SCENES} from './scenes/index.mjs';
import {PATH_BY_SCREEN} from './support/registeredScreens.mjs';

test('every registered screen has a scene', () => {
  const unvisitedScreens = [...PATH_BY_SCREEN.keys()].filter(
    screen => !SCENES.some(scene => scene.screen === screen),
  );

  expect(unvisitedScreens).toEqual([]);
});
