import {AppText, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';

export function OrderTotal({totalFen}) {
  const {t} = useTranslation();
  return (
    <Row wraps justify="space-between">
      <AppText variant="bodyStrong">{t('orders.total')}</AppText>
      <AppText variant="figure" isNumeric>
        {formatMoney(totalFen)}
      </AppText>
    </Row>
  );
}
