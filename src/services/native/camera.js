import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {requestCameraPermission} from './permissions';

// `compatible` makes iOS convert HEIC photos to JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  presentationStyle: 'fullScreen',
  assetRepresentationMode: 'compatible',
};

function parsePickerResponse({didCancel, errorCode, assets}) {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  const {uri, fileName, type} = asset;
  // iOS reports the unregistered type image/jpg.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return {status: 'ok', file: {uri, name: fileName, mimeType}};
}

export const camera = {
  async takePhoto() {
    const status = await requestCameraPermission();
    if (status !== 'ok') {
      return {status};
    }
    return parsePickerResponse(await launchCamera(PICKER_OPTIONS));
  },

  // The system's photo picker needs no permission.
  async choosePhoto() {
    return parsePickerResponse(await launchImageLibrary(PICKER_OPTIONS));
  },
};
