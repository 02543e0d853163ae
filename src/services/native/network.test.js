import {DeviceEventEmitter, NativeModules} from 'react-native';

const SERVER_URL = 'https://erp.example.com';
const LATENCY_MS = 50;
const PROBE_INTERVAL_MS = 60_000 + LATENCY_MS;
// Android sets isInternetReachable from its own validation of the network.
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  isInternetReachable: true,
};
const UNVALIDATED_WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: false,
};
const NO_NETWORK = {
  type: 'none',
  isConnected: false,
  isInternetReachable: false,
};

// NetInfo's JavaScript runs unmocked, and reads its native module on import.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => CELLULAR,
};
const {network} = require('./network');

const listener = jest.fn();
let unsubscribe;

function mockProbeStatus(status) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, LATENCY_MS, {status})),
    );
}

async function changeNetwork(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockProbeStatus(204);
  unsubscribe = network.subscribe(SERVER_URL, listener);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
});

afterEach(() => unsubscribe());

test("probes only the company's server", () => {
  const urls = new Set(fetch.mock.calls.map(([url]) => url));

  expect([...urls]).toEqual([`${SERVER_URL}/health`]);
});

test('reports online when the server answers', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports offline without a network', async () => {
  await changeNetwork(NO_NETWORK);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports offline when a captive portal answers the probe', async () => {
  mockProbeStatus(200);

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports online when the server answers on a network that Android has not validated', async () => {
  await changeNetwork(UNVALIDATED_WIFI);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('does not report a probe that changes nothing', async () => {
  listener.mockClear();

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(listener).not.toHaveBeenCalled();
});

test('stops probing after unsubscribing', async () => {
  unsubscribe();
  fetch.mockClear();

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(fetch).not.toHaveBeenCalled();
});
