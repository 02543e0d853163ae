import {observer} from 'mobx-react-lite';
import {Banner, Button, SummaryCard} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

const MAX_NAMED_ITEM_COUNT = 5;

function listFirstItems(items) {
  const suffix = items.length > MAX_NAMED_ITEM_COUNT ? '…' : '';
  return items.slice(0, MAX_NAMED_ITEM_COUNT).join(', ') + suffix;
}

const PreviewBanners = observer(({store, onShowColumns}) => {
  const {t} = useTranslation();
  const {errorCount, columns, sheetName} = store.result;
  const ignoredNames = columns
    .filter(column => !column.field && column.sampleText)
    .map(column => column.columnName);
  return (
    <>
      {sheetName === null && store.encoding !== 'utf-8' && (
        <Banner
          tone="neutral"
          message={t('imports.readAsGbk')}
          action={
            !store.upload && {
              label: t('imports.readAs.utf-8'),
              onPress: () => store.changeEncoding('utf-8'),
            }
          }
        />
      )}
      {errorCount > 0 && (
        <Banner
          tone="danger"
          title={t('imports.errorTitle', {count: errorCount})}
          message={t('imports.errorAdvice')}
        />
      )}
      {errorCount === 0 && store.changeCount === 0 && (
        <Banner tone="success" message={t('imports.nothingToImport')} />
      )}
      {ignoredNames.length > 0 && onShowColumns && (
        <Banner
          tone="warning"
          message={t('imports.ignoredColumns', {
            names: listFirstItems(ignoredNames),
          })}
          action={{label: t('imports.matchColumns'), onPress: onShowColumns}}
        />
      )}
    </>
  );
});

export const ImportSummary = observer(
  ({store, onChooseFile, onShowColumns}) => {
    const {t} = useTranslation();
    const {file, result} = store;
    const stats = ['created', 'updated', 'unchanged'].map(name => ({
      label: t(`imports.counts.${name}`),
      value: t('imports.count', {count: result[`${name}Count`]}),
    }));

    if (result.isImported) {
      return (
        <SummaryCard
          icon="check-circle-outline"
          tone="success"
          title={t('imports.complete')}
          subtitle={file.name}
          stats={stats}
        />
      );
    }
    const {sheetName, skippedRowNumbers, errorCount} = result;
    const subtitle = joinParts([
      t('imports.notSavedYet'),
      sheetName && t('imports.sheet', {name: sheetName}),
      skippedRowNumbers.length > 0 &&
        t('imports.skippedRows', {
          count: skippedRowNumbers.length,
          rowNumbers: listFirstItems(skippedRowNumbers),
        }),
    ]);
    return (
      <>
        <SummaryCard
          icon="file-table-outline"
          title={file.name}
          subtitle={subtitle}
          stats={stats}>
          {errorCount === 0 && store.changeCount > 0 && (
            <Button
              isCompact
              variant="neutral"
              label={t('imports.chooseAnotherFile')}
              isDisabled={Boolean(store.upload)}
              onPress={onChooseFile}
            />
          )}
        </SummaryCard>
        <PreviewBanners store={store} onShowColumns={onShowColumns} />
      </>
    );
  },
);
