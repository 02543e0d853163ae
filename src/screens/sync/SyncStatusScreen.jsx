import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SummaryCard,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {ChangeBadge} from './ChangeBadge';
import {DownloadProgress} from './DownloadProgress';
import {useChangeDescription} from './useChangeDescription';
import {useSyncSummary} from './useSyncSummary';

const ChangeRow = observer(({change}) => {
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const {icon, title, kindLabel} = useChangeDescription(change);
  return (
    <ListRow
      icon={icon}
      tone={change.error ? 'danger' : 'info'}
      title={title}
      subtitle={joinParts([kindLabel, formatDateTime(change.queuedAt)])}
      trailing={<ChangeBadge status={change.status} />}
      onPress={() =>
        navigation.navigate(ROUTES.unsentChange, {id: change.recordId})
      }
    />
  );
});

function ChangeSection({title, changes}) {
  if (changes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {changes.map(change => (
          <ChangeRow key={change.recordId} change={change} />
        ))}
      </RowGroup>
    </Section>
  );
}

function OfflineGuide() {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow icon="wifi-off" tone="info" title={t('sync.worksOffline')}>
        <AppText variant="caption" color="secondary">
          {t('sync.worksOfflineHint')}
        </AppText>
      </ListRow>
      <ListRow icon="wifi" tone="accent" title={t('sync.needsConnection')}>
        <AppText variant="caption" color="secondary">
          {t('sync.needsConnectionHint')}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}

export const SyncStatusScreen = observer(() => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {sync} = useStores();
  const summary = useSyncSummary();
  const {changes, failedChanges} = sync.queue;

  const footer = (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      isDisabled={!sync.isOnline}
      onPress={sync.syncNow}
    />
  );
  return (
    <Screen title={t('sync.title')} footer={footer}>
      <ScrollContent onRefresh={sync.syncNow}>
        <SummaryCard
          {...summary}
          subtitle={
            sync.lastSyncedAt
              ? t('sync.lastSynced', {time: formatDateTime(sync.lastSyncedAt)})
              : t('sync.neverSynced')
          }>
          {sync.isFirstDownload && <DownloadProgress />}
          {!sync.isOnline && (
            <Banner
              tone="neutral"
              icon="cloud-off-outline"
              message={t('sync.resumesOnline')}
            />
          )}
          {sync.isOnline && sync.lastError && (
            <Banner
              tone="warning"
              title={t('sync.retrying')}
              message={describeError(sync.lastError)}
            />
          )}
        </SummaryCard>
        <ChangeSection
          title={t('sync.failedSection')}
          changes={failedChanges}
        />
        <ChangeSection
          title={t('sync.waitingSection')}
          changes={changes.filter(change => !change.error)}
        />
        {changes.length === 0 && <OfflineGuide />}
      </ScrollContent>
    </Screen>
  );
});
