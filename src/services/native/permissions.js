import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

async function requestAnyPermission(permissionsByPlatform) {
  const results = Object.values(
    await requestMultiple(permissionsByPlatform[Platform.OS]),
  );
  if (results.includes(RESULTS.GRANTED)) {
    return 'ok';
  }
  return results.includes(RESULTS.UNAVAILABLE) ? 'unavailable' : 'denied';
}

export function requestCameraPermission() {
  return requestAnyPermission({
    android: [PERMISSIONS.ANDROID.CAMERA],
    ios: [PERMISSIONS.IOS.CAMERA],
  });
}

export function requestLocationPermission() {
  return requestAnyPermission({
    // Android 12 requires both in one request, and may grant only the coarse one.
    android: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  });
}
