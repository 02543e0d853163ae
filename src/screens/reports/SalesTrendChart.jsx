import {observer} from 'mobx-react-lite';
import {BarChart} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {formatShortMoney} from '../../utils/money';
import {isSelectablePeriod, parsePeriod} from '../../utils/periods';

/** Six labelled bars that select their month, or a year's twelve against an axis. */
export const SalesTrendChart = observer(({report, onSelectMonth}) => {
  const {formatMonth, formatShortMonth, formatCompactMoney} = useFormat();
  const {today} = useStores();
  const isWide = useIsWideLayout();
  const isYear = parsePeriod(report.period).unit === 'year';

  const bars = report.months.map(({month, totalFen, isInPeriod}) => {
    const bar = {
      description: `${formatMonth(month)}: ${formatShortMoney(totalFen)}`,
      value: totalFen,
      color: totalFen < 0 ? 'danger' : 'primary',
      isDimmed: !isInPeriod || totalFen === 0,
    };
    if (isYear) {
      return {...bar, label: String(parsePeriod(month).number)};
    }
    const hasStarted = isSelectablePeriod(month, today);
    return {
      ...bar,
      label: formatShortMonth(month),
      valueLabel: hasStarted ? formatCompactMoney(totalFen) : undefined,
      isSelected: month === report.period,
      onPress: hasStarted ? () => onSelectMonth(month) : undefined,
    };
  });

  return (
    <BarChart
      bars={bars}
      height={isWide ? 220 : 120}
      barWidth={(isWide ? 240 : 156) / bars.length}
      formatTick={isYear ? formatCompactMoney : undefined}
    />
  );
});
