import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {parseISO} from 'date-fns/parseISO';
import {formatDateValue} from '../utils/dates';
import {formatCompactMoney, formatReportMoney} from '../utils/money';
import {useTranslation} from './useTranslation';

/** The formatters that depend on the language. */
export function useFormat() {
  const {t, language} = useTranslation();

  /** Omits the current year. */
  function formatShortDate(value) {
    return formatDateValue(
      value,
      isThisYear(parseISO(value)) ? 'shortDate' : 'date',
      language,
    );
  }

  function formatDateTime(isoTime) {
    const day = isToday(parseISO(isoTime))
      ? t('common.today')
      : formatShortDate(isoTime);
    return `${day} ${formatDateValue(isoTime, 'time', language)}`;
  }

  /** Omits today's date, so that it reads well inside a sentence. */
  function formatShortDateTime(isoTime) {
    return isToday(parseISO(isoTime))
      ? formatDateValue(isoTime, 'time', language)
      : formatDateTime(isoTime);
  }

  return {
    formatShortDate,
    formatDateTime,
    formatShortDateTime,
    formatDate: value => formatDateValue(value, 'date', language),
    formatMonth: value => formatDateValue(value, 'month', language),
    formatShortMonth: value => formatDateValue(value, 'shortMonth', language),
    formatCompactMoney: fen => formatCompactMoney(fen, language),
    formatReportMoney: fen => formatReportMoney(fen, language),
  };
}
