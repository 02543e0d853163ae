import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Column,
  IconButton,
  ReasonSheet,
  Row,
  RowContainer,
  showToast,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {EntryIcon} from './EntryIcon';

export const PaymentRow = observer(({payment, isReversed}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {payments, hasPermission} = useStores();
  const sheet = useDisclosure();
  const amount = formatMoney(payment.amountFen);
  const description = joinParts([
    formatShortDate(payment.paidOn),
    t(`finance.methods.${payment.method}`),
    payment.reference,
  ]);
  const canReverse =
    hasPermission('payments.write') &&
    payment.kind !== 'reversal' &&
    !isReversed;

  async function reversePayment({reason}) {
    await payments.reversePayment(payment, reason);
    showToast(t('finance.reversal.recorded'));
  }

  return (
    <RowContainer>
      <EntryIcon kind={payment.kind} />
      <Column fills>
        <Row wraps>
          <AppText
            variant="bodyStrong"
            color={isReversed ? 'secondary' : 'text'}
            isNumeric
            style={isReversed && styles.reversed}>
            {amount}
          </AppText>
          {payment.kind !== 'payment' && (
            <Badge label={t(`finance.entryKinds.${payment.kind}`)} />
          )}
          {isReversed && <Badge label={t('finance.reversal.reversed')} />}
        </Row>
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
        {payment.reason ? (
          <AppText variant="caption">{payment.reason}</AppText>
        ) : null}
      </Column>
      {canReverse && (
        <IconButton
          icon="undo-variant"
          color="secondary"
          size={20}
          label={t('finance.reversal.title', {amount})}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <ReasonSheet
          title={t('finance.reversal.title', {amount})}
          subtitle={description}
          message={t('finance.reversal.message')}
          placeholder={t('finance.reversal.placeholder')}
          submitLabel={t('finance.reversal.submit')}
          submitVariant="danger"
          onSubmit={reversePayment}
          onClose={sheet.close}
        />
      )}
    </RowContainer>
  );
});

const styles = StyleSheet.create({
  reversed: {textDecorationLine: 'line-through'},
});
