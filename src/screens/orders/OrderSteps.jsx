import {View} from 'react-native';
import {AppText, Column, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius} from '../../theme';
import {ORDER_STEPS} from '../../utils/orders';

export function OrderSteps({status}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentIndex = ORDER_STEPS.indexOf(status);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('orders.detail.progressLabel', {
        status: t(`orders.statuses.${status}`),
      })}
      gap="xxs">
      {ORDER_STEPS.map((step, index) => (
        <Column key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <AppText
            variant={step === status ? 'badge' : 'footnote'}
            color={step === status ? 'info' : 'secondary'}
            adjustsFontSizeToFit
            numberOfLines={1}>
            {t(`orders.statuses.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  step: {flex: 1, gap: 6},
  bar: {height: 6, borderRadius: radius.pill, backgroundColor: colors.field},
  reached: {backgroundColor: colors.primary},
}));
