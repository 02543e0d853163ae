import {AppText} from '../../components';
import {formatNumber} from '../../utils/numbers';

export function SignedQuantity({delta, lossColor = 'text'}) {
  return (
    <AppText
      variant="heading"
      color={delta > 0 ? 'success' : lossColor}
      isNumeric>
      {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
    </AppText>
  );
}
