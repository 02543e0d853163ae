import {useTranslation} from 'react-i18next';
import {useShareFile} from '../../hooks/useShareFile';
import {useStores} from '../../hooks/useStores';
import {createSelectionBody} from '../../services/api/exportsApi';

/**
 * Returns `shareExport({path, query?, records?, fileName})`, which shares a
 * workbook in the app's language.
 *
 * - `records`: the rows of a list that the device has filtered, in their order
 * - `fileName`: without the extension .xlsx, today's date and the extension are added
 */
export function useShareExport() {
  const {i18n} = useTranslation();
  const workspace = useStores();
  const shareFile = useShareFile();

  return async function shareExport({path, query, records, fileName}) {
    await shareFile({
      url: path,
      params: {...query, language: i18n.language},
      body: records && createSelectionBody(records),
      fileName: fileName.endsWith('.xlsx')
        ? fileName
        : `${fileName} ${workspace.today}.xlsx`,
    });
  };
}
