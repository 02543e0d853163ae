import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {files} from './files';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const DOCUMENT = {uri: 'content://files/7', name: '产品.csv', type: 'text/csv'};
const FILE = {uri: 'content://files/7', name: '产品.csv', mimeType: 'text/csv'};

test('returns a copy of the chosen spreadsheet in the cache', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockImplementation(async options =>
    options.files.map(({uri, fileName}) => ({
      status: 'success',
      sourceUri: uri,
      localUri: encodeURI(`file:///${options.destination}/${fileName}`),
    })),
  );

  expect(await files.chooseSpreadsheet()).toEqual({
    status: 'ok',
    file: {...FILE, uri: 'file:///cachesDirectory/%E4%BA%A7%E5%93%81.csv'},
  });
});

test('returns the original if it cannot be copied', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    {
      status: 'error',
      sourceUri: DOCUMENT.uri,
      copyError: 'No data was copied to the destination file',
    },
  ]);

  expect(await files.chooseSpreadsheet()).toEqual({status: 'ok', file: FILE});
});

test.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
])('maps the error %s to %s', async (code, status) => {
  pick.mockRejectedValue({code});

  expect(await files.chooseSpreadsheet()).toEqual({status});
});

test("creates a part for React Native's FormData", async () => {
  expect(await files.createUploadPart(FILE)).toEqual({
    uri: 'content://files/7',
    name: '产品.csv',
    type: 'text/csv',
  });
});
