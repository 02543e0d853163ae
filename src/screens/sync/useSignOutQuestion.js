import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** The confirmation before signing out, which warns of unsent work. Call it inside an `observer`. */
export function useSignOutQuestion() {
  const {t} = useTranslation();
  const {sync, counts} = useStores();
  const changeCount = sync.queue.changes.length;
  const warningText = [
    changeCount > 0 && t('sync.signOutMessage'),
    counts.draft && t('sync.signOutCountMessage'),
  ]
    .filter(Boolean)
    .join('\n\n');
  return {
    title:
      changeCount > 0
        ? t('sync.signOutTitle', {count: changeCount})
        : t('settings.signOutTitle'),
    message: warningText || t('settings.signOutMessage'),
    confirmLabel: t(warningText ? 'sync.signOutAnyway' : 'settings.signOut'),
    isDestructive: true,
  };
}
