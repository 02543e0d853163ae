import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {isExpired} from '../../utils/dates';

/** The wording of a batch's dates. */
export function useBatchDates({producedOn, expiresOn}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {today} = useStores();
  const expiryKey = isExpired(expiresOn, today)
    ? 'stock.expiredOnDate'
    : 'stock.expiresOnDate';
  return {
    productionText:
      producedOn && t('stock.producedOnDate', {date: formatDate(producedOn)}),
    expiryText: expiresOn
      ? t(expiryKey, {date: formatDate(expiresOn)})
      : t('stock.noExpiry'),
  };
}
