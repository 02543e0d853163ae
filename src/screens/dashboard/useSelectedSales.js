import {useState} from 'react';

import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';

/**
 * The sales of a selected month, starting with those in `currentFigures`. While
 * `sales` loads, the trend that was on screen stays and supplies `totalFen`.
 */
export function useSelectedSales(currentFigures) {
  const {dashboard} = useStores();
  const [selection, setSelection] = useState(null);
  const {data, error} = useServerQuery(
    selection && dashboard.getFiguresQuery(selection.month),
  );
  const month = selection?.month ?? currentFigures.month;
  const sales = selection ? data : currentFigures;
  const trend = sales?.salesTrend ?? selection.trend;

  return {
    month,
    sales,
    trend,
    error,
    totalFen: trend.find(entry => entry.month === month)?.totalFen,
    selectMonth: value =>
      setSelection(
        value === currentFigures.month ? null : {month: value, trend},
      ),
  };
}
