import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {AppText, Card, Row, Touchable} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {radius, sizes, spacing, useColors} from '../../theme';
import {formatNumber} from '../../utils/numbers';

const TONE_BY_VIEW = {
  expired: 'danger',
  held: 'danger',
  nearExpiry: 'warning',
  quarantined: 'warning',
};

/** The Dashboard's `stockAlerts`, each opening its view of the Stock tab. Renders nothing without any. */
export function StockAlertsCard({stockAlerts}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tints} = useColors();
  const alerts = Object.entries(TONE_BY_VIEW)
    .map(([view, tone]) => ({view, tone, count: stockAlerts[`${view}Count`]}))
    .filter(({count}) => count > 0);

  if (alerts.length === 0) {
    return null;
  }
  return (
    <Card gap="sm">
      <AppText role="heading" variant="heading">
        {t('stock.alertsTitle')}
      </AppText>
      <Row wraps>
        {alerts.map(({view, tone, count}) => (
          <Touchable
            key={view}
            onPress={() => navigation.navigate(ROUTES.stockList, {view})}
            style={[styles.alert, {backgroundColor: tints[tone]}]}>
            <AppText variant="label" color={tone}>
              {t(`stock.views.${view}`)}
            </AppText>
            <AppText variant="heading" color={tone} isNumeric>
              {formatNumber(count)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
