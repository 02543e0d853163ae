import {observer} from 'mobx-react-lite';
import {Chip, IconButton, Row} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {isSelectablePeriod, shiftPeriod} from '../../utils/periods';
import {PeriodSheet} from './PeriodSheet';
import {useFormatPeriod} from './useFormatPeriod';

export const PeriodPicker = observer(({value, onChange}) => {
  const {t} = useTranslation();
  const formatPeriod = useFormatPeriod();
  const {today} = useStores();
  const sheet = useDisclosure();

  function getStepProps(offset) {
    const period = shiftPeriod(value, offset);
    return {
      isDisabled: !isSelectablePeriod(period, today),
      onPress: () => onChange(period),
    };
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('reports.period.previous')}
        {...getStepProps(-1)}
      />
      <Chip
        icon="calendar-month-outline"
        label={formatPeriod(value)}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <IconButton
        icon="chevron-right"
        label={t('reports.period.next')}
        {...getStepProps(1)}
      />
      <PeriodSheet {...sheet.sheetProps} value={value} onSelect={onChange} />
    </Row>
  );
});
