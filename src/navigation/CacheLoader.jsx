import {observer} from 'mobx-react-lite';
import {useStores} from '../hooks/useStores';
import {useTranslation} from '../hooks/useTranslation';
import {LoadingScreen} from '../screens/common/LoadingScreen';

/**
 * Renders a screen once the device's copies of `storeNames`, or else of all
 * stores, have been read. Until then an unread cache would look empty.
 */
export const CacheLoader = observer(({storeNames, children}) => {
  const {t} = useTranslation();
  const workspace = useStores();
  const isRestored = storeNames
    ? storeNames.every(name => workspace[name].isRestored)
    : workspace.sync.caches.isRestored;
  return isRestored ? children : <LoadingScreen title={t('common.loading')} />;
});
