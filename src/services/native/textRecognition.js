import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

export const textRecognition = {
  async recognizeText({uri}) {
    // The Chinese model also reads Latin letters and digits.
    const {text} = await TextRecognition.recognize(
      uri,
      TextRecognitionScript.CHINESE,
    );
    return text;
  },
};
