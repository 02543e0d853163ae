import {showToast} from '../../components';
import {i18n} from '../../locales/i18n';

/** Reports the result of a store's createRecord or updateRecord. */
export function showSavedToast({isQueued, isDiscarded}) {
  if (isDiscarded) {
    showToast(i18n.t('sync.discarded'), 'info');
  } else if (isQueued) {
    showToast(i18n.t('sync.savedOffline'), 'info');
  } else {
    showToast(i18n.t('common.saved'));
  }
}
