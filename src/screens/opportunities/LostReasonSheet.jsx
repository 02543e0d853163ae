import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components';
import {ReasonField} from '../stock/BatchFields';
import {useStageChange} from './useStageChange';

export function LostReasonSheet({opportunity, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {reason: ''}});
  const {changeStage, conflictSheet} = useStageChange();
  return (
    <FormSheet
      form={form}
      title={t('opportunities.lost.title')}
      subtitle={opportunity.title}
      submitLabel={t('opportunities.lost.confirm')}
      submitVariant="danger"
      onSubmit={({reason}) => changeStage(opportunity, 'lost', reason)}
      onClose={onClose}>
      <ReasonField placeholder={t('opportunities.lost.placeholder')} />
      {conflictSheet}
    </FormSheet>
  );
}
