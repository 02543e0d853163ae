import {screen, waitFor} from '@testing-library/react-native';
import {pressControl, renderApp, restartApp} from '../../../test/renderApp';
import {darkColors} from '../../theme/colors';

let app;

beforeEach(async () => {
  app = await renderApp({role: 'manager'});
  await pressControl('More', 'tab');
});

test('signing out removes the token and the data from the device', async () => {
  const {storage, tokenStorage} = app.deviceServices;
  await pressControl('Sign out');
  await screen.findByText('Sign out?');

  await pressControl('Sign out');

  await screen.findByRole('button', {name: 'Sign in'});
  await waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
  expect(await tokenStorage.readToken()).toBeNull();
});

test('signing out warns of an unfinished stock count', async () => {
  await pressControl('Stock', 'tab');
  await pressControl('Count');
  await pressControl('Start counting');
  await screen.findByText('Review');
  await pressControl('Back');
  await pressControl('More', 'tab');

  await pressControl('Sign out');

  expect(
    await screen.findByText(/deletes your unfinished stock count/),
  ).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  await pressControl(/Language/);
  await pressControl(/简体中文/, 'radio');

  await restartApp(app);

  expect(await screen.findByRole('tab', {name: '更多'})).toBeOnTheScreen();
});

test('the dark appearance applies to the app and to system views', async () => {
  await pressControl(/Appearance/);

  await pressControl(/Dark/, 'radio');

  expect(await screen.findByText('Appearance')).toHaveStyle({
    color: darkColors.text,
  });
  expect(app.deviceServices.setColorScheme).toHaveBeenLastCalledWith('dark');
});
