import {errorCodes, pick, types} from '@react-native-documents/picker';
import {resolveFileUri} from './images';

// The server explains why it refuses .xls. Excel saves tab-separated text as .txt.
// On Android, types.csv is an array of MIME types.
const SPREADSHEET_TYPES = [
  types.xlsx,
  types.xls,
  types.csv,
  types.plainText,
].flat();

export const files = {
  async chooseSpreadsheet() {
    try {
      const [{uri, name, type}] = await pick({type: SPREADSHEET_TYPES});
      // An Android document provider may omit the name and the type.
      const file = {
        uri,
        name: name ?? 'spreadsheet',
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
