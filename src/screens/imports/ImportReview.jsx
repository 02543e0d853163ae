import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {AppText, Banner, CardList, Chip, Row} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {OfflineBanner} from '../sync/OfflineBanner';
import {ColumnMappingSheet} from './ColumnMappingSheet';
import {ImportErrorBanner} from './ImportErrorBanner';
import {BlockedRow, ChangeRow, ColumnRow, ProblemRow} from './ImportRows';
import {ImportSummary} from './ImportSummary';

/** The lists to offer, the most urgent first. The server may send fewer `items` than `count`. */
function getLists({result, changeCount}) {
  const blockedList = {
    name: 'blocked',
    items: result.blockedRecords,
    count: result.blockedCount,
  };
  if (result.isImported) {
    return [blockedList];
  }
  return [
    {name: 'errors', items: result.errors, count: result.errorCount},
    {name: 'warnings', items: result.warnings, count: result.warningCount},
    {name: 'changes', items: result.changes, count: changeCount},
    blockedList,
    {name: 'columns', items: result.columns, count: result.columns.length},
  ].filter(list => list.count > 0);
}

/** The preview of a file, and after the import its result. */
export const ImportReview = observer(({store, onChooseFile}) => {
  const {t} = useTranslation();
  const [listName, setListName] = useState(null);
  const [column, setColumn] = useState(null);
  const mappingSheet = useDisclosure();
  const {isImported} = store.result;
  const lists = getLists(store);
  const list = lists.find(({name}) => name === listName) ?? lists[0];

  function editColumn(chosenColumn) {
    setListName('columns');
    setColumn(chosenColumn);
    mappingSheet.open();
  }

  const rowRenderers = {
    errors: item => <ProblemRow store={store} item={item} tone="danger" />,
    warnings: item => <ProblemRow store={store} item={item} tone="warning" />,
    changes: item => <ChangeRow store={store} item={item} />,
    blocked: item => <BlockedRow item={item} canOpen={isImported} />,
    columns: item => (
      <ColumnRow store={store} item={item} onPress={() => editColumn(item)} />
    ),
  };

  const header = (
    <>
      <OfflineBanner />
      <ImportErrorBanner store={store} />
      <ImportSummary
        store={store}
        onChooseFile={onChooseFile}
        onShowColumns={
          list.name === 'columns' ? null : () => setListName('columns')
        }
      />
      {!isImported && (
        <Row wraps gap="xs">
          {lists.map(({name, count}) => (
            <Chip
              key={name}
              label={t(`imports.lists.${name}`, {count})}
              isSelected={name === list.name}
              onPress={() => setListName(name)}
            />
          ))}
        </Row>
      )}
      {list.name === 'blocked' && list.count > 0 && (
        <Banner
          tone="warning"
          title={t('imports.blockedTitle', {count: list.count})}
          message={t(
            isImported
              ? 'imports.blockedAdvice'
              : 'imports.blockedPreviewAdvice',
          )}
        />
      )}
      {isImported && list.count === 0 && (
        <Banner
          tone="success"
          message={t(`imports.kinds.${store.resource}.ready`)}
        />
      )}
    </>
  );
  const footer = list.items.length < list.count && (
    <AppText variant="caption" color="secondary" align="center">
      {t('imports.truncated', {count: list.items.length})}
    </AppText>
  );

  return (
    <>
      <CardList
        items={list.items}
        keyExtractor={(item, index) => `${list.name} ${index}`}
        renderRow={rowRenderers[list.name]}
        header={header}
        footer={footer}
      />
      <ColumnMappingSheet
        {...mappingSheet.sheetProps}
        store={store}
        column={column}
      />
    </>
  );
});
