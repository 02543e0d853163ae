import {Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {
  requestCameraPermission,
  requestLocationPermission,
} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'ok'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the camera result %s to %s', async (result, expectedStatus) => {
  requestMultiple.mockResolvedValue({'ios.permission.CAMERA': result});

  expect(await requestCameraPermission()).toBe(expectedStatus);
});

test('accepts an approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await requestLocationPermission()).toBe('ok');
  expect(requestMultiple).toHaveBeenLastCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});
