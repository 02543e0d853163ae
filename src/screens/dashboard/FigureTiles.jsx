import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconTile,
  Row,
  Touchable,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {radius, spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';

function FigureTile({icon, tone, value, label, routeName, params}) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => navigation.navigate(routeName, params)}
      style={styles.target}>
      <Card gap="sm" style={styles.card}>
        <IconTile icon={icon} tone={tone} size={30} />
        <Column>
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {label}
          </AppText>
        </Column>
      </Card>
    </Touchable>
  );
}

export const FigureTiles = observer(({figures}) => {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const {hasPermission} = useStores();
  const formatAmount = useIsWideLayout()
    ? formatShortMoney
    : formatCompactMoney;
  const hasStockTab = hasPermission('stock.write');

  return (
    <Row align="stretch">
      {figures.overdueReceivablesFen !== null && (
        <FigureTile
          icon="cash-clock"
          tone="danger"
          value={formatAmount(figures.overdueReceivablesFen)}
          label={t('dashboard.overdueReceivables')}
          routeName={ROUTES.finance}
          params={{kind: 'sales', view: 'overdue'}}
        />
      )}
      <FigureTile
        icon="certificate-outline"
        tone="warning"
        value={formatNumber(figures.expiringCertificateCount)}
        label={t('dashboard.expiringCertificates')}
        routeName={ROUTES.certificateList}
        params={{validity: 'expiring'}}
      />
      {figures.lowStockCount !== null && (
        <FigureTile
          icon="package-down"
          tone="accent"
          value={formatNumber(figures.lowStockCount)}
          label={t('dashboard.lowStock')}
          routeName={hasStockTab ? ROUTES.stockList : ROUTES.productList}
          params={{view: 'lowStock'}}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  target: {flex: 1, minWidth: 0, borderRadius: radius.card},
  card: {flexGrow: 1, padding: spacing.md, paddingRight: spacing.sm},
});
