import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {parsePeriod} from '../../utils/periods';

export function useFormatPeriod() {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();

  return function formatPeriod(period) {
    const {unit, year, number} = parsePeriod(period);
    return unit === 'month'
      ? formatMonth(period)
      : t(`reports.period.${unit}`, {year, number});
  };
}
