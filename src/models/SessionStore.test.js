import {startStores} from '../../test/startStores';

let app;

beforeEach(async () => {
  app = await startStores({role: 'sales'});
  app.server.requests = [];
});

afterEach(() => jest.useRealTimers());

test('concurrent 401 responses share one refresh', async () => {
  const {server, workspace} = app;
  server.accounts.expireAccessTokens();

  await Promise.all(
    ['/customers', '/orders', '/products'].map(url =>
      workspace.client.get(url),
    ),
  );

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh response keeps the session', async () => {
  const {server, workspace} = app;
  server.accounts.expireAccessTokens();
  server.dropNextResponse('POST /auth/refresh');
  await expect(workspace.client.get('/customers')).rejects.toMatchObject({
    code: 'unreachable',
  });

  const page = await workspace.client.get('/customers');

  expect(page.items).toEqual([]);
});

test('deactivation ends the session with its reason', async () => {
  const {server, workspace, rootStore, user} = app;
  server.records.updateRecord('users', user.id, {active: false});

  await workspace.sync.syncNow();

  expect(rootStore.session).toMatchObject({
    account: null,
    endReason: 'account_deactivated',
  });
});

test('a refresh that is saving its token does not undo a sign-out', async () => {
  const {session} = app.rootStore;
  const {tokenStorage} = app.deviceServices;
  const {saveToken} = tokenStorage;
  let signOutResult;
  tokenStorage.saveToken = async token => {
    signOutResult = session.signOut();
    await new Promise(resolve => setTimeout(resolve, 0));
    await saveToken(token);
  };

  await Promise.allSettled([session.refreshAccessToken()]);
  await signOutResult;

  expect(session.account).toBeNull();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('an unreadable token storage starts the app signed out', async () => {
  const {session} = app.rootStore;
  app.deviceServices.tokenStorage.readToken = () =>
    Promise.reject(new Error('the keystore key is invalidated'));

  await session.restoreSession();

  expect(session.account).toBeNull();
});

test('a request times out after 15 s', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  app.server.handleRoute('GET /customers', () => new Promise(() => {}));
  const handleError = jest.fn();
  const result = app.workspace.client.get('/customers').catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await result;

  expect(handleError.mock.calls[0][0].code).toBe('timeout');
});
