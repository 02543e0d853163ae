import {parseISO} from 'date-fns/parseISO';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {countDays, getCalendarDate} from '../../utils/dates';
import {ATTENTION_DAYS, getFollowUpPeriod} from '../../utils/followUps';

/** The `text` and `color` of a customer's next follow-up, or else of its last contact. */
export function useContactSummary(customer) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {touchpoints, company, today} = useStores();
  const touchpoint = touchpoints.getLatestTouchpoint(customer);
  if (!touchpoint) {
    return {text: t('touchpoints.summaries.never'), color: 'secondary'};
  }

  const {at, type, nextFollowUp} = touchpoint;
  const period = getFollowUpPeriod(nextFollowUp, today);
  if (period === 'overdue') {
    return {
      text: t('touchpoints.summaries.overdue', {
        count: countDays(nextFollowUp, today),
      }),
      color: 'danger',
    };
  }
  if (period === 'today') {
    return {text: t('touchpoints.summaries.today'), color: 'info'};
  }
  if (period) {
    return {
      text: t('touchpoints.summaries.upcoming', {
        date: formatShortDate(nextFollowUp),
      }),
      color: 'secondary',
    };
  }

  const count = Math.max(
    0,
    countDays(getCalendarDate(parseISO(at), company.timeZone), today),
  );
  if (count >= ATTENTION_DAYS) {
    return {
      text: t('touchpoints.summaries.inactive', {count}),
      color: 'warning',
    };
  }
  const day =
    count === 1
      ? t('touchpoints.yesterday')
      : t('touchpoints.daysAgo', {count});
  return {text: t(`touchpoints.summaries.${type}`, {day}), color: 'secondary'};
}
