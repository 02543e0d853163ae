import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Button,
  CardList,
  Column,
  EmptyCard,
  QueryContent,
  Row,
  RowContainer,
  Screen,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useShareFile} from '../../hooks/useShareFile';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {getPeriod} from '../../utils/statementPeriods';
import {joinParts} from '../../utils/text';
import {ExportButton} from '../exporting/ExportButton';
import {OfflineBanner} from '../sync/OfflineBanner';
import {EntryIcon} from './EntryIcon';
import {StatementPeriodChips} from './StatementPeriodChips';
import {StatementSummary} from './StatementSummary';

function EntryRow({entry, onPress}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  return (
    <RowContainer onPress={onPress}>
      <EntryIcon kind={entry.kind} />
      <Column fills>
        <Row wraps gap="xxs" justify="space-between">
          <AppText variant="bodyStrong">
            {t(`finance.entryKinds.${entry.kind}`)}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={entry.amountFen < 0 ? 'success' : 'text'}
            isNumeric>
            {formatMoney(entry.amountFen)}
          </AppText>
        </Row>
        <Row wraps gap="xxs" justify="space-between">
          <AppText variant="caption" color="secondary">
            {formatShortDate(entry.postedOn)}
          </AppText>
          <AppText variant="caption" color="secondary" isNumeric>
            {t('finance.statement.runningBalance', {
              amount: formatMoney(entry.balanceFen),
            })}
          </AppText>
        </Row>
        <AppText variant="footnote" color="secondary">
          {joinParts([entry.orderNo, entry.note])}
        </AppText>
      </Column>
    </RowContainer>
  );
}

export const StatementScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {payments, today} = useStores();
  const shareFile = useShareFile();
  const [selection, setSelection] = useState({
    name: 'thisMonth',
    period: getPeriod('thisMonth', today),
  });
  const {id} = route.params;
  const {period} = selection;
  const result = useServerQuery(payments.getStatementQuery(id, period));
  const statement = result.data;

  function getFileName(extension) {
    return `${t('finance.statement.title')} ${statement.counterparty.name} ${period.startOn} ${period.endOn}.${extension}`;
  }

  function sharePdf() {
    return shareFile({
      url: payments.api.getStatementPdfUrl(id),
      params: period,
      fileName: getFileName('pdf'),
    });
  }

  return (
    <Screen
      title={t('finance.statement.title')}
      actions={
        statement && (
          <ExportButton
            path={`/exports/statements/${id}`}
            query={period}
            fileName={getFileName('xlsx')}
          />
        )
      }
      footer={
        <Button
          icon="share-variant"
          label={t('finance.statement.share')}
          isDisabled={!statement}
          onPress={sharePdf}
        />
      }>
      <CardList
        items={statement?.entries ?? []}
        header={
          <>
            <OfflineBanner />
            <StatementPeriodChips
              selection={selection}
              onChange={setSelection}
            />
            {statement && <StatementSummary statement={statement} />}
          </>
        }
        renderRow={entry => (
          <EntryRow
            entry={entry}
            onPress={() =>
              navigation.push(ROUTES.orderDetail, {id: entry.orderId})
            }
          />
        )}
        empty={
          <QueryContent result={result}>
            {() => (
              <EmptyCard
                icon="file-document-outline"
                message={t('finance.statement.noEntries')}
              />
            )}
          </QueryContent>
        }
        onRefresh={result.refresh}
      />
    </Screen>
  );
});
