import {AppText, Row} from '../../components';
import {formatMoney} from '../../utils/money';

/** One line of a sum. */
export function AmountLine({label, amountFen, color, isTotal}) {
  return (
    <Row accessible wraps gap="xs" justify="space-between">
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'secondary'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'figure' : 'body'} color={color} isNumeric>
        {formatMoney(amountFen)}
      </AppText>
    </Row>
  );
}
