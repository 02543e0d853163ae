import {observer} from 'mobx-react-lite';
import {
  EmptyState,
  ErrorState,
  NoMatchState,
  SkeletonRows,
} from '../../components';
import {useStores} from '../../hooks/useStores';

/** What a list of synced records shows without rows: loading, failed, no match or empty. */
export const ListPlaceholder = observer(
  ({hasLoaded, filters, emptyState, createAction}) => {
    const {sync} = useStores();

    function clearSearchAndFilters() {
      filters.setSearchText('');
      filters.clearFilters();
    }

    if (!hasLoaded) {
      const error = sync.isOnline ? sync.lastError : {code: 'offline'};
      return error && sync.caches.isRestored ? (
        <ErrorState error={error} onRetry={sync.syncNow} />
      ) : (
        <SkeletonRows />
      );
    }
    if (filters?.isNarrowed) {
      return (
        <NoMatchState
          searchText={filters.searchText.trim()}
          onClear={clearSearchAndFilters}
        />
      );
    }
    return (
      <EmptyState
        action={createAction && {icon: 'plus', ...createAction}}
        {...emptyState}
      />
    );
  },
);
