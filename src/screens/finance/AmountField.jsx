import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Badge, MoneyField, Touchable} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {sizes, spacing} from '../../theme';
import {formatMoney} from '../../utils/money';

/** The form's `amountFen`, with a button that fills in `fullAmountFen`. */
export function AmountField({fullAmountFen}) {
  const {t} = useTranslation();
  const form = useFormContext();
  const amountFen = useWatch({name: 'amountFen'});
  const canFill = fullAmountFen > 0 && amountFen !== fullAmountFen;
  const fillLabel = t('finance.useBalance', {
    amount: formatMoney(fullAmountFen),
  });

  function fillAmount() {
    form.setValue('amountFen', fullAmountFen, {shouldDirty: true});
    form.clearErrors('amountFen');
  }

  return (
    <MoneyField
      name="amountFen"
      label={t('finance.amount')}
      min={1}
      isRequired
      trailing={
        canFill && (
          <Touchable
            aria-label={fillLabel}
            onPress={fillAmount}
            style={styles.fillButton}>
            <Badge tone="info" label={fillLabel} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fillButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
});
