import {showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {showSavedToast} from '../common/showSavedToast';
import {useConflictSheet} from '../sync/useConflictSheet';

/** Render `conflictSheet`. `changeStage` resolves to false if the user keeps a colleague's version. */
export function useStageChange() {
  const {t} = useTranslation();
  const {opportunities} = useStores();
  const {resolveConflicts, conflictSheet} = useConflictSheet();

  async function changeStage(opportunity, stage, lostReason = null) {
    const result = await resolveConflicts(
      opportunities.updateRecord(opportunity, {stage, lostReason}),
    );
    if (result.isQueued || result.isDiscarded) {
      showSavedToast(result);
    } else {
      showToast(
        t('opportunities.moved', {stage: t(`opportunities.stages.${stage}`)}),
      );
    }
    return !result.isDiscarded;
  }

  return {changeStage, conflictSheet};
}
