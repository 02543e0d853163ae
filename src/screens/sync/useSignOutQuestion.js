import {useTranslation} from 'react-i18next';
import {useStores} from '../../hooks/useStores';

/** The confirmation before signing out, which warns of unsent work. Call it inside an `observer`. */
export function useSignOutQuestion() {
  const {t} = useTranslation();
  const count = useStores().sync.queue.changes.length;
  return count > 0
    ? {
        title: t('sync.signOutTitle', {count}),
        message: t('sync.signOutMessage'),
        confirmLabel: t('sync.signOutAnyway'),
        isDestructive: true,
      }
    : {
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
        isDestructive: true,
      };
}
