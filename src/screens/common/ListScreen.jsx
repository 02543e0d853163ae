import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Button,
  CardList,
  ChipRow,
  Column,
  FLOATING_BUTTON_INSET,
  FloatingButton,
  Screen,
  ScreenPlacementContext,
  SearchInput,
  TableHeader,
  TableRow,
} from '../../components';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {sizes, spacing} from '../../theme';
import {ExportButton} from '../exporting/ExportButton';
import {OfflineBanner} from '../sync/OfflineBanner';
import {ListPlaceholder} from './ListPlaceholder';

// Below this window width, a table has no room beside the detail pane.
const TABLE_WITH_PANE_WIDTH = 1280;

const RecordTableRow = observer(({item, columns, ...rowProps}) => (
  <TableRow
    columns={columns}
    cells={columns.map(column => column.renderCell(item))}
    {...rowProps}
  />
));

/** Keeps `onPress` stable, so that a memoized row renders only when its item changes. */
function ListItem({item, isSelected, renderRow, onOpen}) {
  const onPress = useCallback(() => onOpen(item.id), [onOpen, item.id]);
  return renderRow(item, {isSelected, onPress});
}

/**
 * A searchable list with all its states. In the wide layout it is a table of
 * `columns` with the selected record beside it.
 *
 * - `filters`: the result of useListFilters
 * - `renderRow(item, rowProps)`: a ListRow that spreads `rowProps`
 * - `detail`: `{routeName, Component, params?}` of the screen that takes the param `id`
 * - `emptyState`: `{icon, title, message}`
 * - `createAction`: `{label, onPress}`, or false if the user may not create
 * - `previewName`: the list of ListPreviewStore that is shown until `hasLoaded`
 * - `exportPath`: the API path that exports `items`
 * - `toolbar` stays above the search input; `header` and `footer` scroll
 */
export const ListScreen = observer(
  ({
    title,
    actions,
    toolbar,
    filters,
    searchPlaceholder,
    searchTrailing,
    chips,
    items,
    hasLoaded,
    previewName,
    renderRow,
    columns,
    detail,
    header,
    footer,
    emptyState,
    createAction,
    exportPath,
  }) => {
    const {sync, listPreviews} = useStores();
    const navigation = useNavigation();
    const route = useRoute();
    const isWide = useIsWideLayout();
    const {width} = useWindowDimensions();
    const selectedId = isWide ? route.params?.selectedId : undefined;
    const showsPreview = !hasLoaded && !filters.isNarrowed;
    const rows = (showsPreview && listPreviews.getRows(previewName)) || items;
    const isTable =
      isWide &&
      columns &&
      rows.length > 0 &&
      (!selectedId || width >= TABLE_WITH_PANE_WIDTH);
    const isBlank = hasLoaded && items.length === 0 && !filters.isNarrowed;
    const hasFloatingButton = Boolean(createAction) && !isWide && !isBlank;

    const openItem = useLatestCallback(id =>
      isWide
        ? navigation.setParams({selectedId: id})
        : navigation.navigate(detail.routeName, {...detail.params, id}),
    );

    function renderTableRow(item, rowProps) {
      return <RecordTableRow item={item} columns={columns} {...rowProps} />;
    }

    function renderItem(item) {
      return (
        <ListItem
          item={item}
          isSelected={item.id === selectedId}
          renderRow={isTable ? renderTableRow : renderRow}
          onOpen={openItem}
        />
      );
    }

    const headerActions = (
      <>
        {actions}
        {exportPath && !isBlank ? (
          <ExportButton
            path={exportPath}
            records={hasLoaded ? items : []}
            fileName={title}
          />
        ) : null}
        {isWide && createAction && (
          <Button isCompact icon="plus" {...createAction} />
        )}
      </>
    );

    return (
      <View style={styles.split}>
        <Screen isFullWidth title={title} actions={headerActions}>
          <Column gap="md" style={styles.controls}>
            <OfflineBanner />
            <View style={[styles.searchBar, isWide && styles.wideSearchBar]}>
              {toolbar ? (
                <View style={isWide && styles.wideToolbar}>{toolbar}</View>
              ) : null}
              <View style={isWide && styles.wideSearch}>
                <SearchInput
                  value={filters.searchText}
                  placeholder={searchPlaceholder}
                  trailing={searchTrailing}
                  onChangeText={filters.setSearchText}
                />
              </View>
            </View>
            {chips && <ChipRow>{chips}</ChipRow>}
          </Column>
          <CardList
            // New results start at the top, and only their first rows render at once.
            key={filters.searchText}
            items={rows}
            renderRow={renderItem}
            header={header}
            headerRow={isTable && <TableHeader columns={columns} />}
            footer={footer}
            empty={
              <ListPlaceholder
                hasLoaded={hasLoaded}
                filters={filters}
                emptyState={emptyState}
                createAction={createAction}
              />
            }
            bottomInset={hasFloatingButton ? FLOATING_BUTTON_INSET : undefined}
            onRefresh={sync.syncNow}
          />
          {hasFloatingButton && <FloatingButton {...createAction} />}
        </Screen>
        {selectedId && (
          <View style={styles.pane}>
            <ScreenPlacementContext value="pane">
              <detail.Component
                key={selectedId}
                route={{params: {id: selectedId}}}
                navigation={navigation}
              />
            </ScreenPlacementContext>
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row'},
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  searchBar: {gap: spacing.md},
  wideSearchBar: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  wideToolbar: {flexGrow: 1, flexBasis: 240},
  wideSearch: {flexGrow: 8, flexBasis: 240},
  pane: {width: sizes.detailPaneWidth},
});
