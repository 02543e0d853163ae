import {createContext, useCallback, useContext, useState} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText/AppText';
import {Button} from '../Button/Button';
import {Row} from '../Layout/Layout';
import {Sheet, SheetContent} from './Sheet';

const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?,
 * isDestructive?})`, which resolves to the user's answer. iOS shows one modal
 * per parent, so inside an open sheet render a ConfirmSheet instead.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function useDiscardQuestion() {
  const {t} = useTranslation();
  return {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  };
}

export function useConfirmDiscard() {
  const requestConfirmation = useConfirm();
  const question = useDiscardQuestion();
  return () => requestConfirmation(question);
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const {t} = useTranslation();
  const buttons = (
    <Row gap="md">
      <Button
        fills
        variant="neutral"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => onAnswer(false)}
      />
      <Button
        fills
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
    </Row>
  );
  return (
    <Sheet
      isOpen
      title={title}
      footer={buttons}
      onClose={() => onAnswer(false)}>
      <SheetContent>
        <AppText color="secondary">{message}</AppText>
      </SheetContent>
    </Sheet>
  );
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    question => new Promise(resolve => setRequest({question, resolve})),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmSheet {...request.question} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}
