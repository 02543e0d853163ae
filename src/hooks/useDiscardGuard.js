import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from '../components';

/**
 * Asks before the screen closes while `hasChanges`. Call the returned function
 * after saving, to close without the question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
