import {Camera, CameraType} from 'react-native-camera-kit';
import {requestCameraPermission} from './permissions';

const SCAN_INTERVAL_MS = 1000;

function CameraView({style, onScan}) {
  function handleReadCode({nativeEvent: {codeStringValue}}) {
    // Android reports no string for a code with binary content.
    if (codeStringValue) {
      onScan(codeStringValue);
    }
  }

  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanThrottleDelay={SCAN_INTERVAL_MS}
      style={style}
      onReadCode={handleReadCode}
    />
  );
}

export const barcodeScanner = {
  requestPermission: requestCameraPermission,
  CameraView,
};
