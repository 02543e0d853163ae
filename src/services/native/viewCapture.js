import {captureRef} from 'react-native-view-shot';

export const viewCapture = {
  async captureView(viewRef) {
    const base64 = await captureRef(viewRef, {format: 'png', result: 'base64'});
    return {base64, mimeType: 'image/png'};
  },
};
