import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {camera} from './camera';
import {requestCameraPermission} from './permissions';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./permissions', () => ({requestCameraPermission: jest.fn()}));

const ASSET = {uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg'};

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermission.mockResolvedValue('ok');
});

test('returns the photo with a registered MIME type', async () => {
  launchCamera.mockResolvedValue({assets: [ASSET]});

  expect(await camera.takePhoto()).toEqual({
    status: 'ok',
    file: {uri: 'file:///tmp/a.jpg', name: 'a.jpg', mimeType: 'image/jpeg'},
  });
});

test('does not open the camera after a denial', async () => {
  requestCameraPermission.mockResolvedValue('denied');

  expect(await camera.takePhoto()).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{assets: []}, 'unavailable'],
])('maps the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await camera.takePhoto()).toEqual({status});
});

test('chooses a photo without the camera permission', async () => {
  requestCameraPermission.mockResolvedValue('denied');
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});

  expect(await camera.choosePhoto()).toMatchObject({status: 'ok'});
});
