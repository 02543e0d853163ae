import Geolocation from 'react-native-geolocation-service';
import {location} from './location';
import {requestLocationPermission} from './permissions';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('./permissions', () => ({requestLocationPermission: jest.fn()}));

const PRECISE_POSITION = {coords: {latitude: 30.27, longitude: 120.15}};
const APPROXIMATE_POSITION = {coords: {latitude: 30.3, longitude: 120.2}};

beforeEach(() => {
  jest.clearAllMocks();
  requestLocationPermission.mockResolvedValue('ok');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(PRECISE_POSITION),
  );
});

test('returns the coordinates', async () => {
  expect(await location.getPosition()).toEqual({
    status: 'ok',
    lat: 30.27,
    lng: 120.15,
  });
});

test('reads the position without Play services and with a timeout', async () => {
  await location.getPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({forceLocationManager: true, timeout: 15000});
});

test('prefers the precise position to an earlier approximate one', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) =>
      enableHighAccuracy
        ? setImmediate(onSuccess, PRECISE_POSITION)
        : onSuccess(APPROXIMATE_POSITION),
  );

  expect(await location.getPosition()).toMatchObject({lat: 30.27, lng: 120.15});
});

test('returns the approximate position when GPS times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) =>
      enableHighAccuracy ? onError({code: 3}) : onSuccess(APPROXIMATE_POSITION),
  );

  expect(await location.getPosition()).toMatchObject({lat: 30.3, lng: 120.2});
});

test('reads no position after a denial', async () => {
  requestLocationPermission.mockResolvedValue('denied');

  expect(await location.getPosition()).toEqual({status: 'denied'});
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [-1, 'unavailable'],
])('maps error code %i to %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({code}),
  );

  expect(await location.getPosition()).toEqual({status});
});

test('resolves when the permission request rejects', async () => {
  requestLocationPermission.mockRejectedValue(new Error('No activity'));

  expect(await location.getPosition()).toEqual({status: 'unavailable'});
});
