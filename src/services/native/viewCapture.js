import {captureRef} from 'react-native-view-shot';

export const viewCapture = {
  async captureView(viewRef) {
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      // The default method on iOS returns a blank image for a very tall view.
      useRenderInContext: true,
    });
    return {base64, mimeType: 'image/png'};
  },
};
