import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Button, Row, showToast, useConfirm} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {showSavedToast} from '../common/showSavedToast';
import {ConflictButtons} from './ConflictFields';
import {useChangeDescription} from './useChangeDescription';

/** What the user can do with a change that has failed. */
export const ChangeActions = observer(({change}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useStores();
  const requestConfirmation = useConfirm();
  const {formRoute, serverRecord} = useChangeDescription(change);

  function closeScreen(result) {
    showSavedToast(result);
    navigation.goBack();
  }

  async function keepServerRecord() {
    await sync.discardChange(change);
    closeScreen({isDiscarded: true});
  }

  async function reapplyChange() {
    closeScreen(await sync.reapplyChange(change, serverRecord.version));
  }

  async function retryChange() {
    sync.assertOnline();
    if (change.status === 'refused') {
      closeScreen(await sync.retryChange(change));
      return;
    }
    await sync.syncNow();
    if (sync.queue.getChange(change.recordId)) {
      showToast(t('sync.stillFailing'), 'danger');
    } else {
      closeScreen({isQueued: false});
    }
  }

  async function discardChange() {
    const count = sync.queue.getDependantChanges(change.recordId).length;
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message:
        count > 0
          ? t('sync.discardDependants', {count})
          : t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await keepServerRecord();
    }
  }

  if (change.status === 'conflict') {
    return (
      <ConflictButtons onKeep={keepServerRecord} onApply={reapplyChange} />
    );
  }
  const isEditable =
    change.status === 'refused' &&
    (change.type === 'create' || Boolean(serverRecord)) &&
    navigation.getState().routeNames.includes(formRoute);
  return (
    <>
      {isEditable && (
        <Button
          label={t('common.edit')}
          onPress={() => navigation.replace(formRoute, {id: change.recordId})}
        />
      )}
      <Row gap="md">
        <Button
          fills
          variant="danger"
          label={t('common.discard')}
          onPress={discardChange}
        />
        <Button
          fills
          variant={isEditable ? 'secondary' : 'primary'}
          label={t('common.retry')}
          onPress={retryChange}
        />
      </Row>
    </>
  );
});
