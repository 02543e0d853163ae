import {StyleSheet, View} from 'react-native';
import {AppText, ProgressBar, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';

export function PaidProgress({order}) {
  const {t} = useTranslation();
  const chargedFen = order.totalFen - order.creditNoteTotalFen;

  return (
    <Row wraps>
      <View style={styles.bar}>
        <ProgressBar
          label={t('finance.paid')}
          color="success"
          fraction={order.paidFen / chargedFen}
        />
      </View>
      <AppText variant="caption" color="secondary">
        {t('finance.paidOfTotal', {
          paid: formatMoney(order.paidFen),
          total: formatMoney(chargedFen),
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 1, flexBasis: 64},
});
