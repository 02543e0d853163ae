import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Button,
  CardList,
  ChipRow,
  Row,
  Screen,
  SearchInput,
  TextLink,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {AllChip, ToggleChip} from '../common/FilterChips';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {filterByFields, useListFilters} from '../common/useListFilters';
import {OfflineBanner} from '../sync/OfflineBanner';
import {HandOverRow} from './HandOverRow';
import {HandOverSheet} from './HandOverSheet';

/** Every one of `items` is selected until the user excludes it. */
function useSelection(items) {
  const [excludedIds, setExcludedIds] = useState(() => new Set());
  const isSelected = item => !excludedIds.has(item.id);
  const selectedItems = items.filter(isSelected);
  const isComplete = selectedItems.length === items.length;

  function toggleItem(item) {
    const ids = new Set(excludedIds);
    if (isSelected(item)) {
      ids.add(item.id);
    } else {
      ids.delete(item.id);
    }
    setExcludedIds(ids);
  }

  function toggleAll() {
    setExcludedIds(new Set(isComplete ? items.map(item => item.id) : []));
  }

  return {selectedItems, isComplete, isSelected, toggleItem, toggleAll};
}

const HandOverFilters = observer(({filters, items}) => {
  const {t} = useTranslation();
  const {users} = useStores();
  const formerOwnerIds = new Set(
    items.map(item => item.formerOwnerId).filter(Boolean),
  );
  return (
    <>
      <SearchInput
        value={filters.searchText}
        placeholder={t('common.search')}
        onChangeText={filters.setSearchText}
      />
      <ChipRow>
        <AllChip filters={filters} count={items.length} />
        {[...formerOwnerIds].map(id => (
          <ToggleChip
            key={id}
            filters={filters}
            name="formerOwnerId"
            value={id}
            label={users.getDisplayName(id)}
          />
        ))}
      </ChipRow>
    </>
  );
});

export const HandOverScreen = observer(() => {
  const {t} = useTranslation();
  const {team, customers, tickets, sync} = useStores();
  const filters = useListFilters(['formerOwnerId']);
  const sheet = useDisclosure();
  const {unassignedItems} = team.handOver;
  const hasItems = unassignedItems.length > 0;
  const items = filters.searchRecords(
    filterByFields(unassignedItems, filters.values),
  );
  const selection = useSelection(items);
  const count = selection.selectedItems.length;

  const footer = items.length > 0 && (
    <>
      <Row justify="space-between">
        <AppText variant="caption" color="secondary">
          {t('team.handOver.selectedCount', {count, total: items.length})}
        </AppText>
        <TextLink
          label={t(
            selection.isComplete
              ? 'team.handOver.selectNone'
              : 'team.handOver.selectAll',
          )}
          onPress={selection.toggleAll}
        />
      </Row>
      <Button
        label={t('team.handOver.reassignCount', {count})}
        isDisabled={count === 0}
        onPress={sheet.open}
      />
    </>
  );
  return (
    <Screen title={t('team.unassigned')} footer={footer}>
      <CardList
        items={items}
        renderRow={item => (
          <HandOverRow
            item={item}
            isChecked={selection.isSelected(item)}
            onPress={() => selection.toggleItem(item)}
          />
        )}
        header={
          <>
            <OfflineBanner />
            {hasItems && (
              <HandOverFilters filters={filters} items={unassignedItems} />
            )}
          </>
        }
        empty={
          <ListPlaceholder
            hasLoaded={customers.hasLoaded && tickets.hasLoaded}
            filters={{...filters, isNarrowed: hasItems}}
            emptyState={{
              icon: 'account-check-outline',
              tone: 'success',
              title: t('team.handOver.emptyTitle'),
              message: t('team.handOver.emptyMessage'),
            }}
          />
        }
        onRefresh={sync.syncNow}
      />
      {sheet.isOpen && (
        <HandOverSheet
          selectedItems={selection.selectedItems}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
});
