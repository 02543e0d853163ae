import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {AppText, Banner} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';

export const OfflineBanner = observer(() => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {sync} = useStores();
  if (!sync.isDisconnected) {
    return null;
  }
  const writeCount = sync.queue.writes.length;
  const sentences = [
    sync.lastSyncedAt &&
      t('sync.dataFrom', {time: formatDateTime(sync.lastSyncedAt)}),
    writeCount > 0 && t('sync.waiting', {count: writeCount}),
  ];
  return (
    <Banner tone="neutral" icon="cloud-off-outline">
      <AppText variant="caption" color="neutral">
        <AppText variant="label" color="neutral">
          {t('sync.offline')}
        </AppText>{' '}
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </Banner>
  );
});
