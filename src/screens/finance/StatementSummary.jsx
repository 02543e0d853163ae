import {AppText, Card, Column, Divider} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {AmountLine} from './AmountLine';

export function StatementSummary({statement}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {kind, counterparty, startOn, endOn, closingBalanceFen} = statement;
  return (
    <Card>
      <Column>
        <AppText variant="heading">{counterparty.name}</AppText>
        <AppText
          variant="caption"
          color="secondary">{`${formatDate(startOn)} – ${formatDate(endOn)}`}</AppText>
      </Column>
      <Column gap="xs">
        <AmountLine
          label={t('finance.statement.openingBalance')}
          amountFen={statement.openingBalanceFen}
        />
        <AmountLine
          label={t(`finance.statement.charged.${kind}`)}
          amountFen={statement.chargedFen}
        />
        <AmountLine
          label={t('finance.statement.credited')}
          amountFen={-statement.creditedFen}
        />
        <AmountLine
          label={t(`finance.statement.paid.${kind}`)}
          amountFen={-statement.paidFen}
        />
      </Column>
      <Divider />
      <AmountLine
        isTotal
        label={t('finance.statement.closingBalance')}
        amountFen={closingBalanceFen}
      />
      {closingBalanceFen < 0 && (
        <AppText variant="caption" color="secondary">
          {t(`finance.statement.negativeBalance.${kind}`)}
        </AppText>
      )}
    </Card>
  );
}
