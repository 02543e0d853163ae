import NetInfo from '@react-native-community/netinfo';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("probes the company's server", () => {
  network.subscribe('https://erp.example.com', jest.fn());

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://erp.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('maps %j to isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange(state));

  network.subscribe('https://erp.example.com', listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
