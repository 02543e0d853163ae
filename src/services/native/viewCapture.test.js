import {captureRef} from 'react-native-view-shot';
import {viewCapture} from './viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'iVBORw=='),
}));

test('captures the view as a base64 PNG', async () => {
  const viewRef = {current: {}};

  const content = await viewCapture.captureView(viewRef);

  expect(content).toEqual({base64: 'iVBORw==', mimeType: 'image/png'});
  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});
