import {chooseFile} from './chooseFile';
import {fetchBlob} from './dataUrls';

export const files = {
  chooseSpreadsheet: () => chooseFile({accept: '.xlsx,.xls,.csv,.tsv,.txt'}),
  createUploadPart: async ({uri, name, mimeType}) =>
    new File([await fetchBlob(uri)], name, {type: mimeType}),
};
