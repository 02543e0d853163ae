import {joinParts} from '../../utils/text';
import {ChoiceRow} from '../common/ChoiceRow';
import {getProductIcon} from './getProductIcon';

export function ProductCheckboxRow({product, isChecked, onPress}) {
  return (
    <ChoiceRow
      {...getProductIcon(product)}
      role="checkbox"
      title={product.name}
      subtitle={joinParts([product.sku, product.spec])}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
