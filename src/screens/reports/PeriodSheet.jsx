import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Column,
  IconButton,
  Row,
  Sheet,
  SheetContent,
  Touchable,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, sizes} from '../../theme';
import {
  buildPeriod,
  isSelectablePeriod,
  parsePeriod,
} from '../../utils/periods';
import {useFormatPeriod} from './useFormatPeriod';

const QUARTER_NUMBERS = [1, 2, 3, 4];

const PeriodGrid = observer(({value, isMonthOnly, onSelect}) => {
  const {t} = useTranslation();
  const {formatShortMonth} = useFormat();
  const formatPeriod = useFormatPeriod();
  const {today} = useStores();
  const styles = useStyles();
  const [year, setYear] = useState(parsePeriod(value).year);

  function renderOption(period, label) {
    const isSelected = period === value;
    const isDisabled = !isSelectablePeriod(period, today);
    return (
      <Touchable
        key={period}
        role="radio"
        aria-label={formatPeriod(period)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(period)}
        style={[
          styles.option,
          parsePeriod(period).unit !== 'month' && styles.range,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <SheetContent>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('reports.period.previousYear')}
          isDisabled={!isSelectablePeriod(String(year - 1), today)}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading">{formatPeriod(String(year))}</AppText>
        <IconButton
          icon="chevron-right"
          label={t('reports.period.nextYear')}
          isDisabled={!isSelectablePeriod(String(year + 1), today)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Column gap="sm">
        {QUARTER_NUMBERS.map(number => (
          <Row key={number}>
            {[2, 1, 0]
              .map(offset => buildPeriod('month', year, 3 * number - offset))
              .map(month => renderOption(month, formatShortMonth(month)))}
            {!isMonthOnly &&
              renderOption(
                buildPeriod('quarter', year, number),
                t('reports.period.shortQuarter', {number}),
              )}
          </Row>
        ))}
        {!isMonthOnly && (
          <Row>{renderOption(String(year), t('reports.period.wholeYear'))}</Row>
        )}
      </Column>
    </SheetContent>
  );
});

/** Chooses a month, or unless `isMonthOnly` a quarter or a year. */
export function PeriodSheet({value, isMonthOnly, onSelect, ...sheetProps}) {
  const {t} = useTranslation();

  function selectPeriod(period) {
    sheetProps.onClose();
    onSelect(period);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t(`reports.period.${isMonthOnly ? 'chooseMonth' : 'choose'}`)}>
      <PeriodGrid
        value={value}
        isMonthOnly={isMonthOnly}
        onSelect={selectPeriod}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(colors => ({
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  range: {backgroundColor: colors.tints.info},
  selected: {backgroundColor: colors.primary},
  disabled: {opacity: 0.35},
}));
