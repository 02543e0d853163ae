import {screen, waitFor} from '@testing-library/react-native';
import {createDeviceServices} from '../../../test/inMemoryDevice';
import {PASSWORD} from '../../../test/inMemoryServer/Accounts';
import {
  fillFields,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const EMAIL = 'chen@example.com';

async function signIn(password = PASSWORD) {
  await fillFields({'E-mail': EMAIL, Password: password});
  await pressControl('Sign in');
}

function findMoreTab() {
  return screen.findByRole('tab', {name: 'More'});
}

describe('sign-in', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    app.server.accounts.addUser({email: EMAIL});
  });

  test('opens Home and stays signed in after a restart', async () => {
    await signIn();
    await findMoreTab();

    await restartApp(app);

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  test('shows a wrong password inline', async () => {
    await signIn('wrong password');

    expect(
      await screen.findByText('The e-mail or password is wrong.'),
    ).toBeOnTheScreen();
  });

  test('keeps the form when the server is unreachable', async () => {
    app.server.isReachable = false;

    await signIn();

    await screen.findByText(/Can’t reach server/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });
});

test('returns to Sign in when the refresh is refused', async () => {
  const {server, deviceServices} = await renderApp({role: 'manager'});
  await waitFor(() =>
    expect(server.getRequests('GET /orders')).not.toEqual([]),
  );
  server.accounts.expireSessions();

  await restartApp({server, deviceServices});

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

describe('server address', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({deviceServices: createDeviceServices()});
    await pressControl('Server address');
    await fillFields({Address: app.server.url});
  });

  test('is used for sign-in after a restart', async () => {
    app.server.accounts.addUser({email: EMAIL});
    await pressControl('Connect');
    await screen.findByText(/^Server: 127\.0\.0\.1/);
    await restartApp(app);

    await signIn();

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  test('is not saved when it does not answer', async () => {
    app.server.isReachable = false;

    await pressControl('Connect');

    await screen.findByText(/Can’t reach server/);
    expect(await app.deviceServices.storage.getAllKeys()).toEqual([]);
  });
});

describe('creating a company', () => {
  let server;

  beforeEach(async () => {
    ({server} = await renderApp());
    await pressControl(/Create a company/);
    await fillFields({
      'Company name': '杭州恒康医疗器械有限公司',
      'Business licence number': '91330108MA2GK7L339',
      'Your name': '陈静',
      'E-mail': EMAIL,
      Password: PASSWORD,
    });
  });

  test('signs in as its manager', async () => {
    await pressControl('Create company');
    await pressControl('More', 'tab');

    expect(await screen.findByText('Manager · My profile')).toBeOnTheScreen();
    expect(screen.getByText('杭州恒康医疗器械有限公司')).toBeOnTheScreen();
  });

  test('reports an e-mail that has an account', async () => {
    server.accounts.addUser({email: EMAIL});

    await pressControl('Create company');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('sends nothing with a short password', async () => {
    await fillFields({Password: '1234567'});

    await pressControl('Create company');

    await screen.findByRole('alert', {name: 'Use at least 8 characters.'});
    expect(server.getRequests('POST /auth/register')).toEqual([]);
  });
});
