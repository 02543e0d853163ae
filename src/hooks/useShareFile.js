import {sanitizeFileName} from '../utils/fileNames';
import {useDeviceServices} from './useDeviceServices';
import {useStores} from './useStores';

/**
 * Returns `shareFile({url, params?, body?, fileName})`, which downloads a file
 * from the API and opens the share sheet. It rejects with an ApiError, `offline`
 * without a connection; a Button shows that as a toast.
 */
export function useShareFile() {
  const {client, sync} = useStores();
  const {sharing} = useDeviceServices();

  return async function shareFile({url, params, body, fileName}) {
    sync.assertOnline();
    const content = await client.downloadFile(url, params, body);
    await sharing.shareFile({...content, fileName: sanitizeFileName(fileName)});
  };
}
