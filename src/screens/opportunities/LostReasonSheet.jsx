import {ReasonSheet} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {useStageChange} from './useStageChange';

export function LostReasonSheet({opportunity, onClose}) {
  const {t} = useTranslation();

  const {changeStage, conflictSheet} = useStageChange();
  return (
    <ReasonSheet
      placeholder={t('opportunities.lost.placeholder')}
      title={t('opportunities.lost.title')}
      subtitle={opportunity.title}
      submitLabel={t('opportunities.lost.confirm')}
      submitVariant="danger"
      onSubmit={({reason}) => changeStage(opportunity, 'lost', reason)}
      onClose={onClose}>
      {conflictSheet}
    </ReasonSheet>
  );
}
