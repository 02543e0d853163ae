import {AxeBuilder} from '@axe-core/playwright';
import {getSceneName, SCENES} from './scenes/index.mjs';
import {expect, test} from './support/fixtures.mjs';

async function findSeriousViolations(page) {
  // Legacy mode opens no second page, which only cross-origin frames need.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
    );
}

for (const scene of SCENES) {
  test(`axe finds nothing serious on ${getSceneName(scene)}`, async ({
    showScene,
  }) => {
    const {page} = await showScene(scene);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
