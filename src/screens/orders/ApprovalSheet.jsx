import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  Button,
  Form,
  FormError,
  QueryContent,
  Sheet,
  SheetContent,
  showToast,
  SwitchField,
} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {CreditPosition} from './CreditPosition';

/** Approve replaces Submit in the bottom bar, so without this step a double tap would approve. */
export const ApprovalSheet = observer(
  ({order, onCertificateInvalid, onClose}) => {
    const {t} = useTranslation();
    const {orders} = useStores();
    const result = useServerQuery(orders.getCreditQuery(order.id));
    const excessFen = result.data?.excessFen ?? 0;
    const form = useForm({defaultValues: {isExcessConfirmed: false}});
    const isExcessConfirmed = useWatch({
      control: form.control,
      name: 'isExcessConfirmed',
    });

    // A confirmation is for one amount.
    useEffect(() => {
      form.setValue('isExcessConfirmed', false);
    }, [form, excessFen]);

    const approveOrder = useFormSubmit(form, async () => {
      try {
        await orders.runAction(order, 'approve', {
          confirmedExcessFen: excessFen,
        });
      } catch (error) {
        if (error.code === 'certificate_invalid') {
          onCertificateInvalid();
        }
        if (error.code === 'credit_limit_exceeded') {
          await result.refresh();
        }
        throw error;
      }
      showToast(t('orders.done.approve'));
      onClose();
    });

    return (
      <Form form={form} onSubmit={approveOrder}>
        <Sheet
          isOpen
          title={t('orders.approval.title', {
            amount: formatMoney(order.totalFen),
          })}
          subtitle={joinParts([order.orderNo, order.counterparty.name])}
          footer={
            <>
              <FormError />
              <Button
                label={t('orders.approval.confirm')}
                isDisabled={excessFen > 0 && !isExcessConfirmed}
                onPress={approveOrder}
              />
            </>
          }
          onClose={onClose}>
          <SheetContent>
            <QueryContent result={result} skeletonRowCount={2}>
              {credit => <CreditPosition kind={order.kind} credit={credit} />}
            </QueryContent>
            {excessFen > 0 && (
              <SwitchField
                name="isExcessConfirmed"
                label={t('orders.approval.confirmExcess')}
                hint={t('orders.approval.confirmExcessHint')}
              />
            )}
          </SheetContent>
        </Sheet>
      </Form>
    );
  },
);
