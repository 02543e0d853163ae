import {observer} from 'mobx-react-lite';
import {
  Banner,
  Card,
  EmptyState,
  Screen,
  ScrollContent,
  Section,
  SummaryCard,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {joinParts} from '../../utils/text';
import {ChangeActions} from './ChangeActions';
import {ChangeFields} from './ChangeFields';
import {ConflictFields} from './ConflictFields';
import {useChangeDescription} from './useChangeDescription';

function StatusBanner({change: {status, error}}) {
  const {t} = useTranslation();
  switch (status) {
    case 'conflict':
      return (
        <Banner
          tone="warning"
          title={t('sync.conflictTitle')}
          message={t('sync.conflictMessage')}
        />
      );
    case 'refused':
      return (
        <Banner
          tone="danger"
          title={t('sync.refusedTitle')}
          message={describeError(error)}
        />
      );
    case 'stalled':
      return (
        <Banner
          tone="danger"
          title={t('sync.stalledTitle')}
          message={describeError(error)}
        />
      );
    case 'blocked':
      return <Banner tone="neutral" message={t('sync.blockedMessage')} />;
    default:
      return (
        <Banner
          icon="cloud-upload-outline"
          message={t('sync.waitingMessage')}
        />
      );
  }
}

const ChangeDetail = observer(({change}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {icon, title, kindLabel, serverRecord} = useChangeDescription(change);
  const isConflict = change.status === 'conflict';
  return (
    <Screen
      title={isConflict ? t('sync.conflict') : t('sync.unsentChange')}
      footer={change.error && <ChangeActions change={change} />}>
      <ScrollContent>
        <SummaryCard
          icon={icon}
          title={title}
          subtitle={joinParts([kindLabel, formatDateTime(change.queuedAt)])}>
          <StatusBanner change={change} />
        </SummaryCard>
        <Section
          title={isConflict ? t('sync.bothValues') : t('sync.enteredValues')}>
          <Card>
            {isConflict ? (
              <ConflictFields change={change} serverRecord={serverRecord} />
            ) : (
              <ChangeFields change={change} />
            )}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
});

export const UnsentChangeScreen = observer(({route}) => {
  const {t} = useTranslation();
  const change = useStores().sync.queue.getChange(route.params.id);
  if (change) {
    return <ChangeDetail change={change} />;
  }
  return (
    <Screen title={t('sync.title')}>
      <ScrollContent>
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.settledTitle')}
          message={t('sync.settledMessage')}
        />
      </ScrollContent>
    </Screen>
  );
});
