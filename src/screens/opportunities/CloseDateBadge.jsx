import {observer} from 'mobx-react-lite';
import {Badge} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {countDays} from '../../utils/dates';
import {isOpenStage} from '../../utils/opportunities';

/** When an opportunity closed, or is expected to. */
export const CloseDateBadge = observer(({opportunity}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {today} = useStores();
  const isOpen = isOpenStage(opportunity.stage);
  const date = isOpen ? opportunity.expectedClose : opportunity.closedOn;
  if (!date) {
    return null;
  }
  if (isOpen && date < today) {
    return (
      <Badge
        tone="danger"
        icon="calendar"
        label={t('opportunities.daysLate', {count: countDays(date, today)})}
      />
    );
  }
  return (
    <Badge
      icon={isOpen ? 'calendar' : 'calendar-check'}
      label={formatShortDate(date)}
    />
  );
});
