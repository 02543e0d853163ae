import {observer} from 'mobx-react-lite';
import {Card, ChipField, DateField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {addDays} from '../../utils/dates';

const DAY_COUNT_BY_CHOICE = {
  tomorrow: 1,
  threeDays: 3,
  week: 7,
  twoWeeks: 14,
  month: 30,
};

export const FollowUpFields = observer(() => {
  const {t} = useTranslation();
  const {today} = useStores();
  const options = Object.entries(DAY_COUNT_BY_CHOICE).map(
    ([choice, dayCount]) => ({
      value: addDays(today, dayCount),
      label: t(`touchpoints.followUpChoices.${choice}`),
    }),
  );
  return (
    <Card>
      <ChipField
        name="nextFollowUp"
        label={t('touchpoints.nextFollowUp')}
        options={[
          {value: null, label: t('touchpoints.followUpChoices.none')},
          ...options,
        ]}
      />
      <DateField
        name="nextFollowUp"
        label={t('touchpoints.followUpDate')}
        validate={(nextFollowUp, {date}) =>
          nextFollowUp &&
          nextFollowUp < date &&
          t('touchpoints.followUpTooEarly')
        }
      />
    </Card>
  );
});
