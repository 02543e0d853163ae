import {useEffect, useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {MoneyField} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {getProposedPriceFen} from '../../utils/orders';

/** The price of a new line follows the proposal until the user types in it. */
export function DraftPriceField({
  name,
  kind,
  product,
  lastPriceFen,
  isNewLine,
}) {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const unitPriceFen = useWatch({name});
  const isTyped = useRef(!isNewLine);
  const proposedPriceFen = getProposedPriceFen(kind, product, lastPriceFen);

  useEffect(() => {
    if (!isTyped.current) {
      setValue(name, proposedPriceFen, {
        shouldValidate: proposedPriceFen !== null,
      });
    }
  }, [setValue, name, proposedPriceFen]);

  const differsFromListPrice =
    kind === 'sales' &&
    product?.priceFen > 0 &&
    unitPriceFen !== product.priceFen;
  const hints = [
    lastPriceFen &&
      t('orders.editor.lastPrice', {price: formatMoney(lastPriceFen)}),
    differsFromListPrice &&
      t('orders.editor.listPrice', {price: formatMoney(product.priceFen)}),
  ];

  return (
    <MoneyField
      name={name}
      label={t('orders.editor.unitPrice')}
      hint={hints.filter(Boolean).join('\n') || undefined}
      isRequired
      onChange={() => {
        isTyped.current = true;
      }}
    />
  );
}
