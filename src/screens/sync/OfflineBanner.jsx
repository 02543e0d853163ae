import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {AppText, Banner, Card} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {DownloadProgress} from './DownloadProgress';

const DisconnectedBanner = observer(() => {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const {sync} = useStores();
  const waitingCount = sync.queue.changes.filter(
    change => change.status === 'waiting',
  ).length;
  const sentences = [
    sync.lastSyncedAt &&
      t('sync.dataFrom', {time: formatShortDateTime(sync.lastSyncedAt)}),
    waitingCount > 0 && t('sync.waiting', {count: waitingCount}),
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

function FailedChangesBanner({changes}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function reviewChanges() {
    if (changes.length === 1) {
      navigation.navigate(ROUTES.unsentChange, {id: changes[0].recordId});
    } else {
      navigation.navigate(ROUTES.syncStatus);
    }
  }

  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('sync.states.failed', {count: changes.length})}
      action={{label: t('sync.review'), onPress: reviewChanges}}
    />
  );
}

/** Says that the device is offline, still downloading, or holds changes that failed. */
export const OfflineBanner = observer(() => {
  const {sync} = useStores();
  const {failedChanges} = sync.queue;
  return (
    <>
      {sync.isDisconnected && <DisconnectedBanner />}
      {sync.isFirstDownload && (
        <Card>
          <DownloadProgress />
        </Card>
      )}
      {failedChanges.length > 0 && (
        <FailedChangesBanner changes={failedChanges} />
      )}
    </>
  );
});
