import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** The most pressing state of the sync as `{icon, tone, title}`. Call it inside an `observer`. */
export function useSyncSummary() {
  const {t} = useTranslation();
  const {sync} = useStores();
  const {changes, failedChanges} = sync.queue;
  if (failedChanges.length > 0) {
    const title = t('sync.states.failed', {count: failedChanges.length});
    return {icon: 'cloud-alert-outline', tone: 'danger', title};
  }
  if (changes.length > 0) {
    const title = t('sync.states.waiting', {count: changes.length});
    return {icon: 'cloud-upload-outline', tone: 'warning', title};
  }
  if (sync.isDisconnected) {
    const title = t('sync.states.offline');
    return {icon: 'cloud-off-outline', tone: 'neutral', title};
  }
  if (sync.lastError) {
    const title = t('sync.states.interrupted');
    return {icon: 'cloud-alert-outline', tone: 'warning', title};
  }
  if (sync.isSyncing || !sync.lastSyncedAt) {
    const title = t('sync.states.syncing');
    return {icon: 'cloud-sync-outline', tone: 'info', title};
  }
  const title = t('sync.states.synced');
  return {icon: 'cloud-check-outline', tone: 'success', title};
}
