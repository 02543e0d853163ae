import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {resolveFileUri} from './images';

// The server explains why it refuses .xls. Excel saves tab-separated text as .txt.
// On Android, types.csv is an array of MIME types.
const SPREADSHEET_TYPES = [
  types.xlsx,
  types.xls,
  types.csv,
  types.plainText,
].flat();

/** An import uploads its file repeatedly, and iOS deletes a picked file within minutes. */
async function copyIntoCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  // Android does not copy an empty file; the server explains why it refuses one.
  return copy.status === 'success' ? copy.localUri : uri;
}

export const files = {
  async chooseSpreadsheet() {
    try {
      const [{uri, name, type}] = await pick({type: SPREADSHEET_TYPES});
      // An Android document provider may omit the name and the type.
      const fileName = name ?? 'spreadsheet';
      const file = {
        uri: await copyIntoCache(uri, fileName),
        name: fileName,
        mimeType: type ?? 'application/octet-stream',
      };
      return {status: 'ok', file};
    } catch (error) {
      const isCancelled = error.code === errorCodes.OPERATION_CANCELED;
      return {status: isCancelled ? 'cancelled' : 'unavailable'};
    }
  },

  async createUploadPart(file) {
    return {uri: resolveFileUri(file), name: file.name, type: file.mimeType};
  },
};
