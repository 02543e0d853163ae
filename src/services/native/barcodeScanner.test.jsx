import {fireEvent, render, screen} from '@testing-library/react-native';
import {barcodeScanner} from './barcodeScanner';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: {Back: 'back'},
}));
jest.mock('./permissions', () => ({requestCameraPermission: jest.fn()}));

function readCode(codeStringValue) {
  const onScan = jest.fn();
  render(<barcodeScanner.CameraView onScan={onScan} />);
  fireEvent(screen.root, 'readCode', {nativeEvent: {codeStringValue}});
  return onScan;
}

test('reports the text of a code', () => {
  expect(readCode('0106971234500014')).toHaveBeenCalledWith('0106971234500014');
});

test('ignores a code without text', () => {
  expect(readCode(null)).not.toHaveBeenCalled();
});
