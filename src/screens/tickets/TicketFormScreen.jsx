import {observer} from 'mobx-react-lite';
import {useForm, useWatch} from 'react-hook-form';
import {
  Card,
  ChipField,
  Section,
  SegmentedField,
  TextField,
} from '../../components';
import {
  TICKET_ASSIGNEE_ROLES,
  TICKET_CATEGORIES,
  TICKET_STATUSES,
} from '../../constants/tickets';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_TICKET} from '../../models/TicketStore';
import {ROUTES} from '../../navigation/routeNames';
import {pickFields} from '../../utils/collections';
import {buildOptions} from '../common/buildOptions';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {RecordField} from '../common/RecordPicker';
import {CustomerPicker} from '../customers/CustomerPicker';
import {ProductPicker} from '../products/ProductPicker';
import {UserField} from '../team/UserField';
import {ResolutionField} from './ResolutionField';
import {TicketBatchField} from './TicketBatchField';

const TicketForm = observer(({ticket, params = {}}) => {
  const {t} = useTranslation();
  const {tickets, customers, products, batches, user} = useStores();
  const {customerId = null, batchId = null} = params;
  const newTicket = {
    ...EMPTY_TICKET,
    customerId,
    productId: batches.getById(batchId)?.productId ?? null,
    batchId,
    assigneeId: user.id,
  };
  const form = useForm({
    defaultValues: pickFields(ticket ?? newTicket, Object.keys(EMPTY_TICKET)),
  });
  const [productId, status, category] = useWatch({
    control: form.control,
    name: ['productId', 'status', 'category'],
  });

  function handleProductChange(product) {
    if (product.id !== productId) {
      form.setValue('batchId', null);
    }
  }

  return (
    <RecordFormScreen
      form={form}
      store={tickets}
      record={ticket}
      title={t(ticket ? 'tickets.edit' : 'tickets.create')}
      submitLabel={t('tickets.save')}
      detailRouteName={ROUTES.ticketDetail}>
      <Card gap="lg">
        <RecordField
          name="customerId"
          label={t('customers.customer')}
          store={customers}
          Picker={CustomerPicker}
          isDisabled={Boolean(ticket)}
          isRequired
        />
        <RecordField
          name="productId"
          label={t('products.product')}
          store={products}
          Picker={ProductPicker}
          pickerProps={{records: products.sortedRecords}}
          isRequired
          onChange={handleProductChange}
        />
        <TicketBatchField savedBatch={ticket?.batch} />
        <TextField
          name="issue"
          label={t('tickets.issue')}
          placeholder={t('tickets.issuePlaceholder')}
          maxLength={2000}
          isRequired
          multiline
        />
        <ChipField
          name="category"
          label={t('tickets.category')}
          hint={category === 'adverse_event' && t('tickets.adverseEventNotice')}
          options={buildOptions(t, 'tickets.categories', TICKET_CATEGORIES)}
        />
      </Card>
      <Section title={t('tickets.handling')}>
        <Card gap="lg">
          <UserField
            name="assigneeId"
            label={t('tickets.assignee')}
            roles={TICKET_ASSIGNEE_ROLES}
          />
          <SegmentedField
            name="status"
            label={t('tickets.status')}
            options={buildOptions(t, 'tickets.statuses', TICKET_STATUSES)}
          />
          {status === 'closed' && <ResolutionField category={category} />}
        </Card>
      </Section>
    </RecordFormScreen>
  );
});

export function TicketFormScreen({route}) {
  const {t} = useTranslation();
  const {tickets} = useStores();
  return (
    <RecordLoader
      store={tickets}
      id={route.params?.id}
      title={t('tickets.edit')}>
      {ticket => <TicketForm ticket={ticket} params={route.params} />}
    </RecordLoader>
  );
}
