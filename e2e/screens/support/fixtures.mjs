import {test as baseTest, expect} from '@playwright/test';
import {createManager, PASSWORD} from '../../support/api.mjs';
import {AppDriver} from './AppDriver.mjs';
import {
  createDemoManager,
  findDemoRecordId,
  getDemoCredentials,
} from './demoRecords.mjs';
import {getScreenUrlPattern} from './registeredScreens.mjs';

export {expect};

async function launchApp(browser, variant, account) {
  const context = await browser.newContext({
    ...variant,
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
  });
  const app = new AppDriver(await context.newPage(), variant.locale);
  await app.page.goto(`${process.env.E2E_PREVIEW_URL}app/`);
  await app.page.getByRole('heading').first().waitFor();
  if (account === 'newCompany') {
    const {user} = await createManager();
    await app.signIn({email: user.email, password: PASSWORD});
  } else if (account !== 'signedOut') {
    await app.signIn(getDemoCredentials(account));
  }
  return app;
}

export const test = baseTest.extend({
  /** The browser context's `viewport`, `locale` and `colorScheme`. */
  variant: [undefined, {scope: 'worker', option: true}],

  demoManager: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => provide(await createDemoManager()),
    {scope: 'worker'},
  ],

  /** Returns the AppDriver of an account. Consecutive tests share its sign-in. */
  getApp: [
    async ({browser, variant}, provide) => {
      let current;
      await provide(async account => {
        if (current?.account !== account) {
          await current?.app.page.context().close();
          current = {account, app: await launchApp(browser, variant, account)};
        }
        return current.app;
      });
    },
    {scope: 'worker'},
  ],

  /** Shows a scene and returns its AppDriver. Fails the test on its `problems`. */
  showScene: async ({getApp, demoManager}, provide) => {
    let app;
    await provide(async scene => {
      const {
        screen,
        startScreen = screen,
        record,
        recordParam = 'id',
        params,
      } = scene;
      app = await getApp(scene.account ?? 'manager');
      await scene.beforeOpen?.(app);
      await app.openScreen(startScreen, {
        ...params,
        ...(record && {
          [recordParam]: await findDemoRecordId(demoManager, record),
        }),
      });
      if (scene.afterOpen) {
        await scene.afterOpen(app);
        await app.waitUntilIdle();
      }
      await app.page.mouse.move(0, 0);
      await expect(app.page).toHaveURL(getScreenUrlPattern(screen));
      return app;
    });
    if (app) {
      await app.resetState();
      expect(app.problems).toEqual([]);
    }
  },
});
