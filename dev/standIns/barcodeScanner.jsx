import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Button, Row} from '../../src/components';
import {spacing} from '../../src/theme';
import {getDeviceState} from './deviceState';
import {buildSampleBarcodes} from './sampleBarcodes';

function CameraView({style, onScan}) {
  return (
    <View style={style}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="footnote" color="secondary" align="center">
          Simulated camera: choose a label
        </AppText>
        <Row wraps gap="xs">
          {buildSampleBarcodes().map(({label, text}) => (
            <Button
              key={label}
              fills
              isCompact
              variant="plain"

              label={label}
              onPress={() => onScan(text)}
            />
          ))}
        </Row>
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

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.sm},
});
