import {useConfirm} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {useConflictSheet} from '../sync/useConflictSheet';
import {showSavedToast} from './showSavedToast';

/** `archiveAction` is the MenuButton action that archives or restores `record`. Render `conflictSheet`. */
export function useArchiveAction(store, record, name = record.name) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {resolveConflicts, conflictSheet} = useConflictSheet();

  async function saveArchivedAt(archivedAt) {
    showSavedToast(
      await resolveConflicts(store.updateRecord(record, {archivedAt})),
    );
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

  const archiveAction = record.archivedAt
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
  return {archiveAction, conflictSheet};
}
