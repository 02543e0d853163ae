import {useEffect, useRef, useState} from 'react';
import {AppState, View} from 'react-native';
import {Banner} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius} from '../../theme';

// A code counts again only after it has been out of view for this long.
const REPEAT_INTERVAL_MS = 2000;

function useCameraPermission() {
  const {barcodeScanner, openSettings} = useDeviceServices();
  const [status, setStatus] = useState(null);
  const isInSettings = useRef(false);

  useEffect(() => {
    const requestPermission = () =>
      barcodeScanner.requestPermission().then(setStatus);
    requestPermission();
    // Android's permission dialog also changes the app state.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && isInSettings.current) {
        isInSettings.current = false;
        requestPermission();
      }
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  function openPermissionSettings() {
    isInSettings.current = true;
    return openSettings();
  }

  return {status, openSettings: openSettings && openPermissionSettings};
}

export function ScanCamera({onScan}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {CameraView} = useDeviceServices().barcodeScanner;
  const {status, openSettings} = useCameraPermission();
  const [lastSeenMsByText] = useState(() => new Map());

  function handleScan(text) {
    const elapsedMs = Date.now() - (lastSeenMsByText.get(text) ?? 0);
    lastSeenMsByText.set(text, Date.now());
    if (elapsedMs > REPEAT_INTERVAL_MS) {
      onScan(text);
    }
  }

  if (status === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        icon="camera-off-outline"
        message={t('scanner.cameraUnavailable')}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        message={t('scanner.cameraDenied')}
        action={
          openSettings && {
            label: t('common.openSettings'),
            onPress: openSettings,
          }
        }
      />
    );
  }
  return (
    <View style={styles.frame}>
      {status === 'ok' && (
        <CameraView style={styles.camera} onScan={handleScan} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  camera: {flex: 1},
}));
