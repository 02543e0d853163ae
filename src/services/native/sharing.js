import {
  CachesDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const RESERVED_PATH_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;
// The library's Android FileProvider exposes the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;
// On Android, Share.open resolves before the receiving app has read the file.
const REMOVAL_DELAY_MS = 5 * 60_000;

let removalTimer;

async function removeSharedFiles() {
  clearTimeout(removalTimer);
  // unlink rejects if the directory does not exist.
  await unlink(SHARE_DIRECTORY).catch(() => {});
}

export const sharing = {
  async shareFile({base64, mimeType, fileName}) {
    await removeSharedFiles();
    await mkdir(SHARE_DIRECTORY);
    const path = `${SHARE_DIRECTORY}/${fileName.replace(RESERVED_PATH_CHARACTERS, '_')}`;
    await writeFile(path, base64, 'base64');
    const url = encodeURI(`file://${path}`);
    try {
      await Share.open({url, type: mimeType, failOnCancel: false});
    } finally {
      removalTimer = setTimeout(removeSharedFiles, REMOVAL_DELAY_MS);
    }
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
    return 'shared';
  },
};
