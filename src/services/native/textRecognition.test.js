import TextRecognition from '@react-native-ml-kit/text-recognition';
import {textRecognition} from './textRecognition';

test('recognizes text with the Chinese model', async () => {
  const recognize = jest
    .spyOn(TextRecognition, 'recognize')
    .mockResolvedValue({text: '营业执照', blocks: []});

  const text = await textRecognition.recognizeText({uri: 'file:///tmp/a.jpg'});

  expect(text).toBe('营业执照');
  expect(recognize).toHaveBeenCalledWith('file:///tmp/a.jpg', 'Chinese');
});
