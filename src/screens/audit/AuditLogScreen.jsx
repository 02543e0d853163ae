import {EmptyState, NoMatchState, Screen} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {PagedList} from '../common/PagedList';
import {useListFilters} from '../common/useListFilters';
import {ExportButton} from '../exporting/ExportButton';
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
  const query = {recordId, ...filters.values};
  const title = t(recordId ? 'audit.history' : 'audit.title');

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
    <Screen
      title={title}
      actions={
        <ExportButton
          path="/exports/audit-entries"
          query={query}
          fileName={title}
        />
      }>
      <PagedList
        query={audit.getEntriesQuery(query)}
        renderRow={entry => (
          <AuditEntryRow entry={entry} isInHistory={Boolean(recordId)} />
        )}
        empty={empty}>
        {!recordId && <AuditFilters filters={filters} />}
      </PagedList>
    </Screen>
  );
}
