import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components';
import {showSavedToast} from './showSavedToast';

/** The MenuButton action that archives or restores `record`. */
export function useArchiveAction(store, record, name = record.name) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();

  async function saveArchivedAt(archivedAt) {
    showSavedToast(await store.updateRecord(record, {archivedAt}));
  }

  async function archiveRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('common.archiveTitle', {name}),
      message: t('common.archiveMessage'),
      confirmLabel: t('common.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveArchivedAt(new Date().toISOString());
    }
  }

  return record.archivedAt
    ? {
        label: t('common.restore'),
        icon: 'archive-arrow-up-outline',
        onPress: () => saveArchivedAt(null),
      }
    : {
        label: t('common.archive'),
        icon: 'archive-outline',
        isDestructive: true,
        onPress: archiveRecord,
      };
}
