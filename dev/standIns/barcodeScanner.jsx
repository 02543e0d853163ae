import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Button, Input} from '../../src/components';
import {createStyleHook, spacing} from '../../src/theme';
import {getDeviceState} from './deviceState';
import {buildSampleBarcodes} from './sampleBarcodes';

function CameraView({style, onScan}) {
  const styles = useStyles();
  const [typedCode, setTypedCode] = useState('');

  function scanTypedCode() {
    if (typedCode) {
      onScan(typedCode);
      setTypedCode('');
    }
  }

  return (
    <View style={style}>
      <ScrollView contentContainerStyle={styles.content}>
        <Input
          aria-label="Simulated barcode"
          placeholder="Type a code and press Enter"
          value={typedCode}
          onChangeText={setTypedCode}
          onSubmitEditing={scanTypedCode}
        />
        {buildSampleBarcodes().map(({label, text}) => (
          <Button
            key={label}
            variant="secondary"
            icon="barcode"
            label={label}
            onPress={() => onScan(text)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export const barcodeScanner = {
  async requestPermission() {
    const {cameraStatus} = getDeviceState();
    return cameraStatus === 'cancelled' ? 'ok' : cameraStatus;
  },
  CameraView,
};

const useStyles = createStyleHook(colors => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
}));
