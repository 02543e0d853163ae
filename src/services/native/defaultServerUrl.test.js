import {Image} from 'react-native';
import {getDefaultServerUrl} from './defaultServerUrl';

jest.mock('../../assets/fonts/Inter-Regular.ttf', () => 1);

function mockAssetUri(uri) {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({uri});
}

afterEach(() => jest.restoreAllMocks());

test("uses Metro's host in a debug build", () => {
  mockAssetUri(
    'http://10.0.2.2:8081/assets/Inter-Regular.ttf?platform=android',
  );

  expect(getDefaultServerUrl()).toBe('http://10.0.2.2:3000');
});

test('returns null in a debug build that runs without Metro', () => {
  mockAssetUri('file:///Lotwise.app/assets/Inter-Regular.ttf');

  expect(getDefaultServerUrl()).toBeNull();
});

test('returns null in a release build', () => {
  mockAssetUri('http://10.0.2.2:8081/assets/Inter-Regular.ttf');
  jest.replaceProperty(global, '__DEV__', false);

  expect(getDefaultServerUrl()).toBeNull();
});
