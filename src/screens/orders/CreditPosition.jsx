import {AppText, Badge, Column, ProgressBar, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {AmountLine} from '../finance/AmountLine';

function CreditLimit({credit}) {
  const {t} = useTranslation();
  const {creditLimitFen, balanceAfterApprovalFen, excessFen} = credit;
  if (creditLimitFen === null) {
    return (
      <AppText variant="caption" color="secondary">
        {t('orders.approval.noLimit')}
      </AppText>
    );
  }
  const tone = excessFen > 0 ? 'danger' : 'success';
  const limitLabel = t('orders.approval.limit', {
    amount: formatMoney(creditLimitFen),
  });
  return (
    <Column gap="sm">
      <ProgressBar
        label={limitLabel}
        color={tone}
        fraction={balanceAfterApprovalFen / creditLimitFen}
      />
      <Row wraps gap="xs" justify="space-between">
        <AppText variant="caption" color="secondary">
          {limitLabel}
        </AppText>
        <Badge
          tone={tone}
          label={
            excessFen > 0
              ? t('orders.approval.overLimit', {amount: formatMoney(excessFen)})
              : t('orders.approval.withinLimit')
          }
        />
      </Row>
    </Column>
  );
}

/** The counterparty's balance before and after the approval of an order of `kind`. */
export function CreditPosition({kind, credit}) {
  const {t} = useTranslation();
  return (
    <>
      <Column gap="xs">
        <AmountLine
          label={t(`orders.${kind}.currentBalance`)}
          amountFen={credit.balanceFen}
        />
        <AmountLine
          label={t('orders.approval.overdue')}
          amountFen={credit.overdueFen}
          color={credit.overdueFen > 0 ? 'danger' : 'text'}
        />
        <AmountLine
          isTotal
          label={t('orders.approval.balanceAfter')}
          amountFen={credit.balanceAfterApprovalFen}
        />
      </Column>
      {kind === 'sales' && <CreditLimit credit={credit} />}
    </>
  );
}
