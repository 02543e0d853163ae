import {observer} from 'mobx-react-lite';
import {Fragment} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  Row,
  TextLink,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';
import {getOpenQty} from '../../utils/orderLines';
import {
  buildReceiptBatch,
  getReceiptQty,
  subtractRefusedQty,
} from '../../utils/receipts';
import {joinParts} from '../../utils/text';
import {LineHeader} from './LineHeader';
import {ReceiptBatchFields} from './ReceiptBatchFields';
import {RefusalSheet} from './RefusalSheet';

function BatchHeader({number, onRemove}) {
  const {t} = useTranslation();
  return (
    <Row justify="space-between">
      <AppText variant="bodyStrong">
        {t('fulfilment.receive.batchHeading', {number})}
      </AppText>
      <TextLink
        label={t('common.remove')}
        accessibilityLabel={t('fulfilment.receive.removeBatch', {number})}
        color="danger"
        onPress={onRemove}
      />
    </Row>
  );
}

function RefusalBanner({refusal, onRemove}) {
  const {t} = useTranslation();
  const {qty, batchNo, reason, disposition} = refusal;
  return (
    <Banner
      tone="warning"
      icon="package-variant-remove"
      title={joinParts([
        t('fulfilment.refusal.refusedQty', {qty: formatNumber(qty)}),
        batchNo,
      ])}
      message={joinParts([
        reason,
        t(`fulfilment.refusal.dispositions.${disposition}`),
      ])}
      action={{label: t('fulfilment.refusal.remove'), onPress: onRemove}}
    />
  );
}

/** The batches that arrived for one order line; `name` is the line's form path. */
export const ReceiptLineCard = observer(({name, orderLine, canSkip}) => {
  const {t} = useTranslation();
  const {products} = useStores();
  const form = useFormContext();
  const refusalSheet = useDisclosure();
  const {fields, append, remove, replace} = useFieldArray({
    name: `${name}.batches`,
  });
  const line = useWatch({name});
  const product = products.getById(orderLine.productId);
  const openQty = getOpenQty(orderLine);
  const qty = getReceiptQty([line]);

  function validateLineQty() {
    if (getReceiptQty([form.getValues(name)]) > openQty) {
      return t('fulfilment.exceedsOpenQty', {qty: formatNumber(openQty)});
    }
  }

  function setIsSkipped(isSkipped) {
    form.setValue(`${name}.isSkipped`, isSkipped, {shouldDirty: true});
    form.clearErrors(name);
  }

  function setRefusals(refusals) {
    form.setValue(`${name}.refusals`, refusals, {shouldDirty: true});
  }

  function addRefusal(refusal) {
    replace(subtractRefusedQty(line, refusal.qty, openQty));
    setRefusals([...line.refusals, refusal]);
    form.clearErrors();
  }

  if (line.isSkipped) {
    return (
      <Card>
        <LineHeader product={product} qty={0} openQty={openQty} />
        <AppText variant="caption" color="secondary">
          {t('fulfilment.receive.skipped')}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          label={t('fulfilment.receive.include')}
          onPress={() => setIsSkipped(false)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <LineHeader product={product} qty={qty} openQty={openQty} />
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <Divider />
          {(fields.length > 1 || line.refusals.length > 0) && (
            <BatchHeader number={index + 1} onRemove={() => remove(index)} />
          )}
          <ReceiptBatchFields
            name={`${name}.batches.${index}`}
            product={product}
            isSerialized={'serialNumbers' in field}
            validateLineQty={
              index === fields.length - 1 ? validateLineQty : undefined
            }
          />
        </Fragment>
      ))}
      {line.refusals.map((refusal, index) => (
        <RefusalBanner
          key={index}
          refusal={refusal}
          onRemove={() =>
            setRefusals(line.refusals.filter(other => other !== refusal))
          }
        />
      ))}
      {qty > 0 && qty < openQty && (
        <AppText variant="caption" color="secondary">
          {t('fulfilment.remainder', {qty: formatNumber(openQty - qty)})}
        </AppText>
      )}
      <Row wraps>
        <Button
          fills
          isCompact
          variant="secondary"
          icon="plus"
          label={t('fulfilment.receive.addBatch')}
          onPress={() => append(buildReceiptBatch(product, openQty - qty))}
        />
        <Button
          fills
          isCompact
          variant="neutral"
          label={t('fulfilment.refusal.refuse')}
          onPress={refusalSheet.open}
        />
        {canSkip && (
          <Button
            fills
            isCompact
            variant="neutral"
            label={t('fulfilment.receive.skip')}
            onPress={() => setIsSkipped(true)}
          />
        )}
      </Row>
      {refusalSheet.isOpen && (
        <RefusalSheet
          product={product}
          batchNo={line.batches[0]?.batchNo ?? ''}
          onSubmit={addRefusal}
          onClose={refusalSheet.close}
        />
      )}
    </Card>
  );
});
