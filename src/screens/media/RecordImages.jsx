import {Section} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {showSavedToast} from '../common/showSavedToast';
import {useConflictSheet} from '../sync/useConflictSheet';
import {ImagesCard} from './ImagesCard';

/** The images of a saved `record`. With `canAdd`, a new one is saved at once. */
export function RecordImages({kind, store, record, canAdd}) {
  const {t} = useTranslation();
  const {resolveConflicts, conflictSheet} = useConflictSheet();
  const {imageKeys} = record;

  async function addImage(file) {
    showSavedToast(
      await resolveConflicts(
        store.updateRecord(record, {imageKeys: [...imageKeys, file]}),
      ),
    );
  }

  if (imageKeys.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section title={t(`media.${kind}.title`)}>
      <ImagesCard
        kind={kind}
        images={imageKeys}
        onAdd={canAdd ? addImage : undefined}
      />
      {conflictSheet}
    </Section>
  );
}
