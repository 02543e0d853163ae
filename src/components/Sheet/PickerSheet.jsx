import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {searchRecords} from '../../utils/search';
import {Button} from '../Button/Button';
import {Divider} from '../Card/Card';
import {SearchInput} from '../Input/SearchInput';
import {Row} from '../Layout/Layout';
import {EmptyState, NoMatchState} from '../States/EmptyState';
import {Sheet} from './Sheet';

function RowSeparator() {
  return <Divider isInset />;
}

function PickerList({
  records,
  renderRow,
  searchPlaceholder,
  emptyState,
  onSelect,
}) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');

  if (records.length === 0) {
    return (
      <EmptyState
        icon="tray-remove"
        title={t('common.nothingToChoose')}
        {...emptyState}
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchInput
          value={searchText}
          placeholder={searchPlaceholder ?? t('common.search')}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        key={searchText}
        data={searchRecords(records, searchText)}
        keyExtractor={record => record.id}
        renderItem={({item}) => renderRow(item, () => onSelect(item))}
        initialNumToRender={7}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <NoMatchState
            searchText={searchText}
            onClear={() => setSearchText('')}
          />
        }
      />
    </>
  );
}

/**
 * Chooses one of `records`, which have an `id` and a `searchKey`.
 * `renderRow(record, onPress)` renders one; `createAction` is `{label, onPress}`.
 * `hasDoneButton` is for rows that toggle a selection and leave the sheet open.
 */
export function PickerSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  createAction,
  hasDoneButton,
  onSelect,
  ...listProps
}) {
  const {t} = useTranslation();

  function selectRecord(record) {
    onClose();
    onSelect(record);
  }

  function createRecord() {
    onClose();
    createAction.onPress();
  }

  const footer = (createAction || hasDoneButton) && (
    <Row>
      {createAction && (
        <Button
          fills
          variant="secondary"
          icon="plus"
          label={createAction.label}
          onPress={createRecord}
        />
      )}
      {hasDoneButton && (
        <Button fills label={t('common.done')} onPress={onClose} />
      )}
    </Row>
  );
  return (
    <Sheet
      isTall
      isOpen={isOpen}
      title={title}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}>
      <PickerList {...listProps} onSelect={selectRecord} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
