import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';
import {
  Card,
  Form,
  FormError,
  Screen,
  ScrollContent,
  TextField,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {parseWholeNumber} from '../../utils/numbers';
import {
  createLine,
  getDraftFields,
  getTotalFen,
  ORDER_KINDS,
} from '../../utils/orders';
import {RecordLoader} from '../common/RecordLoader';
import {OfflineBanner} from '../sync/OfflineBanner';
import {CounterpartyField} from './CounterpartyField';
import {DraftChecklist} from './DraftChecklist';
import {DraftLines} from './DraftLines';
import {OrderActionBar} from './OrderActionBar';
import {OrderTotal} from './OrderTotal';
import {useDraftActions} from './useDraftActions';

function DraftTotal() {
  const lines = useWatch({name: 'lines'});
  return <OrderTotal totalFen={getTotalFen(lines)} />;
}

function OrderEditor({kind, order, opportunityId, defaultValues}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues});
  const {saveDraft, submitDraft, conflictSheet} = useDraftActions(form, {
    kind,
    order,
    opportunityId,
  });

  const footer = (
    <>
      <FormError reportsFieldErrors />
      <DraftTotal />
      <OrderActionBar
        actions={[
          {label: t('orders.editor.saveDraft'), onPress: saveDraft},
          {label: t('orders.actions.submit'), onPress: submitDraft},
        ]}
      />
    </>
  );
  return (
    <Form form={form} onSubmit={saveDraft}>
      <Screen
        title={order ? t('orders.actions.edit') : t(`orders.${kind}.create`)}
        footer={footer}>
        <ScrollContent>
          <OfflineBanner />
          <Card>
            <CounterpartyField
              kind={kind}
              // An opportunity belongs to one customer.
              isDisabled={Boolean(opportunityId)}
            />
          </Card>
          <DraftLines kind={kind} />
          <DraftChecklist kind={kind} />
          <Card>
            <TextField
              name="notes"
              label={t('orders.notes')}
              placeholder={t('orders.editor.notesPlaceholder')}
              maxLength={2000}
              multiline
            />
          </Card>
        </ScrollContent>
      </Screen>
      {conflictSheet}
    </Form>
  );
}

const NewOrderEditor = observer(({params}) => {
  const {t} = useTranslation();
  const {orders, products} = useStores();
  const {counterpartyId = null, opportunityId, productId, qty = ''} = params;
  const allowedKinds = ORDER_KINDS.filter(kind => orders.canCreate(kind));
  const kind = allowedKinds.includes(params.kind)
    ? params.kind
    : allowedKinds[0];
  return (
    <RecordLoader
      store={products}
      id={productId}
      title={t(`orders.${kind}.create`)}>
      {product => (
        <OrderEditor
          kind={kind}
          opportunityId={opportunityId}
          defaultValues={{
            counterpartyId,
            notes: '',
            lines: product
              ? [createLine(kind, product, parseWholeNumber(qty).value)]
              : [],
          }}
        />
      )}
    </RecordLoader>
  );
});

export function OrderEditorScreen({route: {params = {}}}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  const sourceId = params.id ?? params.copiedOrderId;
  if (!sourceId) {
    return <NewOrderEditor params={params} />;
  }
  return (
    <RecordLoader store={orders} id={sourceId} title={t('orders.detail.order')}>
      {sourceOrder => {
        const order = params.id ? sourceOrder : undefined;
        return (
          <OrderEditor
            kind={sourceOrder.kind}
            order={order}
            opportunityId={order?.opportunityId}
            defaultValues={getDraftFields(sourceOrder)}
          />
        );
      }}
    </RecordLoader>
  );
}
