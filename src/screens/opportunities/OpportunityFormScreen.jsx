import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  Button,
  Card,
  ChipField,
  DateField,
  FieldRow,
  MenuButton,
  MoneyField,
  TextField,
} from '../../components';
import {OPPORTUNITY_STAGES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_OPPORTUNITY} from '../../models/OpportunityStore';
import {ROUTES} from '../../navigation/routeNames';
import {pickFields} from '../../utils/collections';
import {useHistoryAction} from '../audit/useHistoryAction';
import {buildOptions} from '../common/buildOptions';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {showSavedToast} from '../common/showSavedToast';
import {CustomerField} from '../customers/CustomerField';
import {LinkedOrders} from './LinkedOrders';
import {getOrderParams, useOrderOffer} from './useOrderOffer';

const FIELD_NAMES = ['customerId', ...Object.keys(EMPTY_OPPORTUNITY)];

function getFields(values) {
  return {
    ...values,
    amountFen: values.amountFen ?? 0,
    lostReason: values.stage === 'lost' ? values.lostReason : null,
  };
}

function OpportunityForm({opportunity, customerId}) {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(opportunity);
  const navigation = useNavigation();
  const offerOrder = useOrderOffer();
  const {opportunities} = useStores();
  const [initialStage] = useState(opportunity?.stage);
  const form = useForm({
    defaultValues: opportunity
      ? pickFields(opportunity, FIELD_NAMES)
      : {...EMPTY_OPPORTUNITY, amountFen: null, customerId},
  });
  const stage = useWatch({control: form.control, name: 'stage'});

  async function handleSaved(result) {
    const savedOpportunity = {...form.getValues(), id: result.id};
    const isNewlyWon =
      savedOpportunity.stage === 'won' && initialStage !== 'won';
    showSavedToast(result);
    if (isNewlyWon && (await offerOrder(savedOpportunity))) {
      navigation.replace(ROUTES.orderEditor, getOrderParams(savedOpportunity));
    } else {
      navigation.goBack();
    }
  }

  return (
    <RecordFormScreen
      form={form}
      store={opportunities}
      record={opportunity}
      getFields={getFields}
      title={t(
        opportunity ? 'opportunities.opportunity' : 'opportunities.create',
      )}
      actions={
        <MenuButton title={opportunity?.title} actions={[historyAction]} />
      }
      submitLabel={t('opportunities.save')}
      onSaved={handleSaved}>
      <Card gap="lg">
        <CustomerField isDisabled={Boolean(opportunity ?? customerId)} />
        <TextField
          name="title"
          label={t('opportunities.name')}
          placeholder={t('opportunities.namePlaceholder')}
          maxLength={200}
          isRequired
        />
        <FieldRow>
          <MoneyField name="amountFen" label={t('opportunities.amount')} />
          <DateField
            name="expectedClose"
            label={t('opportunities.expectedClose')}
          />
        </FieldRow>
      </Card>
      <Card gap="lg">
        <ChipField
          name="stage"
          label={t('opportunities.stage')}
          options={buildOptions(t, 'opportunities.stages', OPPORTUNITY_STAGES)}
        />
        {stage === 'lost' && (
          <TextField
            name="lostReason"
            label={t('opportunities.lost.reason')}
            placeholder={t('opportunities.lost.placeholder')}
            maxLength={500}
            isRequired
            multiline
          />
        )}
      </Card>
      {initialStage === 'won' && <LinkedOrders opportunity={opportunity} />}
      {opportunity && (
        <Button
          variant="plain"
          icon="account-group-outline"
          label={t('opportunities.openCustomer')}
          onPress={() =>
            navigation.push(ROUTES.customerDetail, {id: opportunity.customerId})
          }
        />
      )}
    </RecordFormScreen>
  );
}

export function OpportunityFormScreen({route}) {
  const {t} = useTranslation();
  const {opportunities} = useStores();
  const {id, customerId = null} = route.params ?? {};
  return (
    <RecordLoader
      store={opportunities}
      id={id}
      title={t('opportunities.opportunity')}>
      {opportunity => (
        <OpportunityForm opportunity={opportunity} customerId={customerId} />
      )}
    </RecordLoader>
  );
}
