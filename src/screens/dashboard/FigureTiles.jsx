import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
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

function FigureTile({
  icon,
  tone,
  value,
  label,
  routeName,
  params,
  isFullWidth,
}) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => navigation.navigate(routeName, params)}
      style={styles.target}>
      <Card
        gap={isFullWidth ? 'md' : 'sm'}
        style={isFullWidth ? styles.fullWidthCard : styles.card}>
        <IconTile icon={icon} tone={tone} size={isFullWidth ? undefined : 30} />
        <Column fills={isFullWidth}>
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {label}
          </AppText>
        </Column>
        {isFullWidth && <Icon name="chevron-right" />}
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
  const showsOverdue = figures.overdueReceivablesFen !== null;
  const showsLowStock = figures.lowStockCount !== null;

  return (
    <Row align="stretch">
      {showsOverdue && (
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
        isFullWidth={!showsOverdue && !showsLowStock}
      />
      {showsLowStock && (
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
  fullWidthCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
});
