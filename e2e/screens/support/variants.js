const HEIGHT_BY_WIDTH = {320: 640, 390: 844, 1360: 850};
const LANGUAGE_BY_CODE = {en: 'en', zh: 'zh-CN'};
const NAME_PATTERN = /^(320|390|1360)-(en|zh)-(light|dark)$/;

const DEMO_PROJECT = {name: 'demo-company', testMatch: 'demoCompany.setup.mjs'};

/** A Playwright project that runs `testMatch` in a variant such as `390-en-light`. */
function createVariantProject(name, testMatch) {
  const match = NAME_PATTERN.exec(name);
  if (!match) {
    throw new Error(`variant "${name}" does not match ${NAME_PATTERN}`);
  }
  const [, width, languageCode, colorScheme] = match;
  const variant = {
    viewport: {width: Number(width), height: HEIGHT_BY_WIDTH[width]},
    locale: LANGUAGE_BY_CODE[languageCode],
    colorScheme,
  };
  return {name, testMatch, dependencies: [DEMO_PROJECT.name], use: {variant}};
}

module.exports = {createVariantProject, DEMO_PROJECT};
