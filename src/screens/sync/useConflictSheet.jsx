import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  AppText,
  Sheet,
  SheetContent,
  waitForSheetDismissal,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ConflictButtons, ConflictFields} from './ConflictFields';

function ConflictSheet({change, serverRecord, onChoice}) {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('sync.conflictTitle')}
      footer={
        <ConflictButtons
          onKeep={() => onChoice('keep')}
          onApply={() => onChoice('apply')}
        />
      }
      onClose={() => onChoice(null)}>
      <SheetContent>
        <AppText color="secondary">{t('sync.conflictMessage')}</AppText>
        <ConflictFields change={change} serverRecord={serverRecord} />
      </SheetContent>
    </Sheet>
  );
}

/**
 * Render `conflictSheet`, and pass the promise of a store's `updateRecord` to
 * `resolveConflicts`. After a version conflict the user applies the edit again,
 * keeps the server's record (the result has `isDiscarded`), or closes the sheet,
 * which rejects with the conflict.
 */
export function useConflictSheet() {
  const {sync} = useStores();
  const [conflict, setConflict] = useState(null);

  async function requestChoice(change, serverRecord) {
    Keyboard.dismiss();
    const choice = await new Promise(onChoice =>
      setConflict({change, serverRecord, onChoice}),
    );
    setConflict(null);
    await waitForSheetDismissal();
    return choice;
  }

  async function resolveConflicts(savePromise) {
    try {
      return await savePromise;
    } catch (error) {
      if (error.code !== 'version_conflict' || !error.write) {
        throw error;
      }
      const {write, details} = error;
      const choice = await requestChoice(write, details.current);
      if (choice === 'apply') {
        return resolveConflicts(
          sync.reapplyChange(write, details.current.version),
        );
      }
      if (choice === 'keep') {
        await sync.discardChange(write);
        return {id: write.recordId, isQueued: false, isDiscarded: true};
      }
      throw error;
    }
  }

  return {
    resolveConflicts,
    conflictSheet: conflict && <ConflictSheet {...conflict} />,
  };
}
