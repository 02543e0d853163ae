import {useTranslation} from 'react-i18next';
import {EmptyState, NoMatchState, Screen} from '../../components';
import {useStores} from '../../hooks/useStores';
import {PagedList} from '../common/PagedList';
import {useListFilters} from '../common/useListFilters';
import {AuditEntryRow} from './AuditEntryRow';
import {AuditFilters} from './AuditFilters';

/** The company's audit log, or with the param `recordId` the history of one record. */
export function AuditLogScreen({route}) {
  const {t} = useTranslation();
  const {audit} = useStores();
  const filters = useListFilters([
    'tableName',
    'action',
    'userId',
    'createdUntil',
  ]);
  const recordId = route.params?.recordId;

  const empty = filters.hasFilters ? (
    <NoMatchState onClear={filters.clearFilters} />
  ) : (
    <EmptyState
      icon="history"
      title={t('audit.emptyTitle')}
      message={t('audit.emptyMessage')}
    />
  );
  return (
    <Screen title={t(recordId ? 'audit.history' : 'audit.title')}>
      <PagedList
        query={audit.getEntriesQuery({recordId, ...filters.values})}
        renderRow={entry => (
          <AuditEntryRow entry={entry} isInHistory={Boolean(recordId)} />
        )}
        empty={empty}>
        {!recordId && <AuditFilters filters={filters} />}
      </PagedList>
    </Screen>
  );
}
