import {FlatList, View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../theme';
import {Divider} from '../Card/Card';
import {useRefreshControl} from '../Screen/useRefreshControl';

/**
 * A virtualized RowGroup. `items` have an `id`; `empty` is shown without any.
 * `headerRow` is the card's first row, and `header` is above the card.
 */
export function CardList({
  items,
  renderRow,
  header,
  headerRow,
  footer,
  empty,
  bottomInset = spacing.xl,
  onRefresh,
  ...listProps
}) {
  const styles = useStyles();

  function renderItem({item, index}) {
    return (
      <View
        style={[
          styles.cell,
          index === 0 && !headerRow && styles.firstCell,
          index === items.length - 1 && styles.lastCell,
        ]}>
        {index > 0 && <Divider isInset />}
        {renderRow(item)}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {headerRow ? (
            <View style={[styles.cell, styles.firstCell]}>
              {headerRow}
              <Divider />
            </View>
          ) : null}
        </>
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      ListEmptyComponent={empty}
      contentContainerStyle={[styles.content, {paddingBottom: bottomInset}]}
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingTop: spacing.md},
  cell: {overflow: 'hidden', backgroundColor: colors.surface},
  firstCell: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
