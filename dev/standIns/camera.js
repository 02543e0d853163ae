import {camera as browserCamera} from '../../web/services/camera';
import {getDeviceState} from './deviceState';
import {drawSampleScan} from './drawSampleScan';
import {buildSampleScans} from './sampleScans';

const SAMPLE_FILE_NAME = /^sample-(\w+)\.jpg$/;

export const camera = {
  async takePhoto() {
    const {cameraStatus: status, sampleScan} = getDeviceState();
    if (status !== 'ok') {
      return {status};
    }
    const file = {
      uri: drawSampleScan(buildSampleScans()[sampleScan]),
      name: `sample-${sampleScan}.jpg`,
      mimeType: 'image/jpeg',
    };
    return {status, file};
  },
  choosePhoto: browserCamera.choosePhoto,
};

/** Identifies a sample by its file name. Any other image has no text. */
export const textRecognition = {
  async recognizeText({name}) {
    const scan = buildSampleScans()[name.match(SAMPLE_FILE_NAME)?.[1]];
    return scan && !scan.isBlurred
      ? [scan.title, ...scan.lines].join('\n')
      : '';
  },
};
