import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  Card,
  DateField,
  FieldRow,
  SegmentedField,
  SwitchField,
  TextField,
} from '../../components';
import {TOUCHPOINT_TYPES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {pickFields} from '../../utils/collections';
import {getLocalDate} from '../../utils/dates';
import {buildOptions} from '../common/buildOptions';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {CustomerField} from '../customers/CustomerField';
import {FollowUpFields} from './FollowUpFields';
import {PositionStatus} from './PositionStatus';
import {
  getFormValues,
  getTouchpointFields,
  joinTime,
} from './touchpointFormValues';
import {usePosition} from './usePosition';

const TouchpointForm = observer(({touchpoint, customer, initialType}) => {
  const {t} = useTranslation();
  const {touchpoints} = useStores();
  const [initialTouchpoint] = useState(
    () =>
      touchpoint ?? {
        customerId: customer?.id ?? null,
        type: TOUCHPOINT_TYPES.includes(initialType) ? initialType : 'visit',
        at: new Date().toISOString(),
        notes: '',
        nextFollowUp: customer
          ? touchpoints.getUpcomingFollowUp(customer)
          : null,
      },
  );
  const form = useForm({defaultValues: getFormValues(initialTouchpoint)});
  const [type, date, recordsLocation] = useWatch({
    control: form.control,
    name: ['type', 'date', 'recordsLocation'],
  });
  // The current position says nothing about an earlier day's visit.
  const canRecordLocation =
    !touchpoint && type === 'visit' && date === getLocalDate(new Date());
  const position = usePosition(canRecordLocation && recordsLocation);

  function getFields(values) {
    const fields = getTouchpointFields(values, initialTouchpoint.at);
    return position.result?.status === 'ok'
      ? {...fields, ...pickFields(position.result, ['lat', 'lng'])}
      : fields;
  }

  function proposeFollowUp(selectedCustomer) {
    if (!form.getFieldState('nextFollowUp').isDirty) {
      form.resetField('nextFollowUp', {
        defaultValue: touchpoints.getUpcomingFollowUp(selectedCustomer),
      });
    }
  }

  return (
    <RecordFormScreen
      form={form}
      store={touchpoints}
      record={touchpoint}
      getFields={getFields}
      title={t(touchpoint ? 'touchpoints.edit' : 'touchpoints.create')}
      submitLabel={t('touchpoints.save')}>
      <Card gap="lg">
        <CustomerField
          isDisabled={Boolean(touchpoint ?? customer)}
          onChange={proposeFollowUp}
        />
        <SegmentedField
          name="type"
          label={t('touchpoints.type')}
          options={buildOptions(t, 'touchpoints.types', TOUCHPOINT_TYPES)}
        />
        <TextField
          name="notes"
          label={t('touchpoints.notes')}
          placeholder={t('touchpoints.notesPlaceholder')}
          maxLength={2000}
          multiline
        />
      </Card>
      {canRecordLocation && (
        <Card gap="xs">
          <SwitchField
            name="recordsLocation"
            label={t('touchpoints.location.record')}
          />
          {recordsLocation && <PositionStatus {...position} />}
        </Card>
      )}
      <FollowUpFields />
      <Card>
        <FieldRow>
          <DateField
            name="date"
            label={t('touchpoints.date')}
            isRequired
            validate={(_, values) =>
              joinTime(values) > new Date() && t('touchpoints.futureTime')
            }
          />
          <DateField
            name="time"
            mode="time"
            label={t('touchpoints.time')}
            isRequired
          />
        </FieldRow>
      </Card>
    </RecordFormScreen>
  );
});

export function TouchpointFormScreen({route}) {
  const {t} = useTranslation();
  const {customers, touchpoints} = useStores();
  const {id, customerId, type} = route.params ?? {};
  return id ? (
    <RecordLoader store={touchpoints} id={id} title={t('touchpoints.edit')}>
      {touchpoint => <TouchpointForm touchpoint={touchpoint} />}
    </RecordLoader>
  ) : (
    <RecordLoader
      store={customers}
      id={customerId}
      title={t('touchpoints.create')}>
      {customer => <TouchpointForm customer={customer} initialType={type} />}
    </RecordLoader>
  );
}
