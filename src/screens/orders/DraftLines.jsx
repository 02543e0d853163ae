import {observer} from 'mobx-react-lite';
import {
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import {Banner, Button, EmptyCard, Section, showToast} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney, MAX_AMOUNT_FEN} from '../../utils/money';
import {createLine, getTotalFen, MAX_LINE_COUNT} from '../../utils/orders';
import {ProductPicker} from '../products/ProductPicker';
import {DraftLineCard} from './DraftLineCard';
import {useLastPrices} from './useLastPrices';

export const DraftLines = observer(({kind}) => {
  const {t} = useTranslation();
  const form = useFormContext();
  const picker = useDisclosure();
  const lastPriceByProductId = useLastPrices(
    useWatch({name: 'counterpartyId'}),
  );
  const {fields, append, remove} = useFieldArray({
    name: 'lines',
    rules: {
      validate: lines =>
        getTotalFen(lines) <= MAX_AMOUNT_FEN ||
        t('orders.editor.totalLimit', {limit: formatMoney(MAX_AMOUNT_FEN)}),
    },
  });
  const {errors} = useFormState({name: 'lines'});
  const errorMessage = errors.lines?.root?.message ?? errors.lines?.message;
  const addAction = {
    icon: 'plus',
    label: t('orders.editor.addProduct'),
    onPress: picker.open,
  };

  function addProduct(product) {
    const lines = form.getValues('lines');
    const index = lines.findIndex(line => line.productId === product.id);
    if (index >= 0) {
      const qty = Number.isInteger(lines[index].qty) ? lines[index].qty + 1 : 1;
      form.setValue(`lines.${index}.qty`, qty, {
        shouldDirty: true,
        shouldValidate: true,
      });
      showToast(t('orders.editor.quantityIncreased', {qty}), 'info');
    } else if (lines.length < MAX_LINE_COUNT) {
      append(createLine(kind, product), {shouldFocus: false});
    } else {
      showToast(
        t('orders.editor.lineLimit', {limit: MAX_LINE_COUNT}),
        'danger',
      );
    }
  }

  return (
    <Section
      title={t('orders.editor.products')}
      note={
        fields.length > 0 &&
        t('orders.editor.lineCount', {count: fields.length})
      }>
      {fields.map((field, index) => (
        <DraftLineCard
          key={field.id}
          kind={kind}
          index={index}
          productId={field.productId}
          isNew={field.isNew}
          lastPriceFen={lastPriceByProductId.get(field.productId)}
          onRemove={() => remove(index)}
        />
      ))}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {fields.length === 0 ? (
        <EmptyCard
          icon="package-variant-closed"
          message={t('orders.editor.noLines')}
          action={addAction}
        />
      ) : (
        <Button variant="secondary" {...addAction} />
      )}
      <ProductPicker {...picker.sheetProps} onSelect={addProduct} />
    </Section>
  );
});
