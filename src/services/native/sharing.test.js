import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  unlink: jest.fn(async () => {}),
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

jest.useFakeTimers();

const PDF = {
  base64: 'JVBERg==',
  mimeType: 'application/pdf',
  fileName: '单.pdf',
};

test('shares a cached file by its percent-encoded URL', async () => {
  await sharing.shareFile(PDF);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/share/%E5%8D%95.pdf',
      type: 'application/pdf',
    }),
  );
});

test('replaces the path separators in fileName', async () => {
  await sharing.shareFile({...PDF, fileName: '../25支/包.pdf'});

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/share/.._25支_包.pdf',
    'JVBERg==',
    'base64',
  );
});

test('removes the file five minutes after sharing it', async () => {
  await sharing.shareFile(PDF);
  unlink.mockClear();

  jest.advanceTimersByTime(300_000);

  expect(unlink.mock.calls).toEqual([['/cache/share']]);
});

test('shares the first file, when there is no directory to remove', async () => {
  unlink.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(sharing.shareFile(PDF)).resolves.toBeUndefined();
});

test('resolves when the user cancels sharing a file', async () => {
  await expect(sharing.shareFile(PDF)).resolves.toBeUndefined();
});

test('resolves when the user cancels sharing a text', async () => {
  await expect(sharing.shareText('SO-0001')).resolves.toBe('shared');
});
