import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Row} from '../Layout/Layout';
import {RowContainer} from '../ListRow/ListRow';

// A column is `{title, renderCell(item), flex?, isNumeric?}`. `renderCell`
// returns a string or an element.

function Cell({column, children}) {
  const {flex = 1, isNumeric} = column;
  return (
    <View style={[styles.cell, {flex}, isNumeric && styles.numericCell]}>
      {children}
    </View>
  );
}

export function TableHeader({columns}) {
  return (
    <Row gap="md" style={styles.header}>
      {columns.map(column => (
        <Cell key={column.title} column={column}>
          <AppText variant="badge" color="secondary" numberOfLines={1}>
            {column.title}
          </AppText>
        </Cell>
      ))}
    </Row>
  );
}

/** `cells` holds the content of each of `columns`. */
export function TableRow({columns, cells, isSelected, onPress}) {
  return (
    <RowContainer isSelected={isSelected} onPress={onPress}>
      {columns.map((column, index) => (
        <Cell key={column.title} column={column}>
          {typeof cells[index] === 'string' ? (
            <AppText
              variant={index === 0 || column.isNumeric ? 'bodyStrong' : 'body'}
              isNumeric={column.isNumeric}
              numberOfLines={1}>
              {cells[index]}
            </AppText>
          ) : (
            cells[index]
          )}
        </Cell>
      ))}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  cell: {
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  numericCell: {justifyContent: 'flex-end'},
});
