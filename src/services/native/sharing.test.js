import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
// The user cancels every share sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

const PDF = {
  base64: 'JVBERg==',
  mimeType: 'application/pdf',
  fileName: '单.pdf',
};

test('shares a cached file by its percent-encoded URL', async () => {
  await sharing.shareFile(PDF);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/%E5%8D%95.pdf',
      type: 'application/pdf',
    }),
  );
});

test('replaces the path separators in fileName', async () => {
  await sharing.shareFile({...PDF, fileName: '../25支/包.pdf'});

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/.._25支_包.pdf',
    'JVBERg==',
    'base64',
  );
});

test('resolves when the user cancels sharing a file', async () => {
  await expect(sharing.shareFile(PDF)).resolves.toBeUndefined();
});

test('resolves when the user cancels sharing a text', async () => {
  await expect(sharing.shareText('SO-0001')).resolves.toBe('shared');
});
