import {AppText, Column} from '../../components';
import {formatNumber} from '../../utils/numbers';

/** The quantity at the end of a row, above its unit. */
export function Quantity({qty, unit}) {
  return (
    <Column align="flex-end">
      <AppText variant="heading" isNumeric>
        {formatNumber(qty)}
      </AppText>
      {unit ? (
        <AppText variant="footnote" color="secondary">
          {unit}
        </AppText>
      ) : null}
    </Column>
  );
}
