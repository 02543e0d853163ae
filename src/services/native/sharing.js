import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const RESERVED_PATH_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;

export const sharing = {
  async shareFile({base64, mimeType, fileName}) {
    // The library's Android FileProvider exposes the cache directory.
    const path = `${CachesDirectoryPath}/${fileName.replace(RESERVED_PATH_CHARACTERS, '_')}`;
    await writeFile(path, base64, 'base64');
    const url = encodeURI(`file://${path}`);
    await Share.open({url, type: mimeType, failOnCancel: false});
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
    return 'shared';
  },
};
