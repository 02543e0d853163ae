import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  AppText,
  BarChart,
  Column,
  Gradient,
  Icon,
  Row,
  Touchable,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {ROUTES} from '../../navigation/routeNames';
import {createStyleHook, radius, spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

/** Compares the month so far with the same days of the previous month. */
function SalesChange({totalFen, previousTotalFen, previousMonthLabel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = Math.round((totalFen / previousTotalFen - 1) * 100);
  const direction = percent < 0 ? 'down' : 'up';

  return (
    <Row gap="xs" style={styles.change}>
      <Icon name={`trending-${direction}`} size={14} color="onGradient" />
      <AppText variant="badge" color="onGradient">
        {t(`dashboard.salesChange.${direction}`, {
          percent: Math.abs(percent),
          month: previousMonthLabel,
        })}
      </AppText>
    </Row>
  );
}

export function SalesCard({figures}) {
  const {t} = useTranslation();
  const {formatShortMonth, formatCompactMoney} = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const styles = useStyles();
  const {month, salesTotalFen, previousSalesTotalFen} = figures;

  const bars = figures.salesTrend.map(entry => ({
    label: formatShortMonth(entry.month),
    value: entry.totalFen,
    valueLabel: isWide ? formatCompactMoney(entry.totalFen) : undefined,
    color: entry.month === month ? 'onGradient' : 'onGradientMuted',
  }));

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.monthlySales)}
      style={styles.target}>
      <Gradient style={[styles.card, isWide && styles.wideCard]}>
        <Column gap="xs" align="flex-start" style={styles.total}>
          <AppText variant="caption" color="onGradient">
            {joinParts([
              t('dashboard.sales'),
              t('finance.orderCount', {count: figures.salesOrderCount}),
            ])}
          </AppText>
          <AppText variant={isWide ? 'display' : 'title'} color="onGradient">
            {formatShortMoney(salesTotalFen)}
          </AppText>
          {previousSalesTotalFen > 0 && (
            <SalesChange
              totalFen={salesTotalFen}
              previousTotalFen={previousSalesTotalFen}
              previousMonthLabel={bars.at(-2).label}
            />
          )}
        </Column>
        <View aria-hidden={!isWide} style={styles.chart}>
          <BarChart
            bars={bars}
            height={isWide ? 110 : 60}
            barWidth={isWide ? 32 : 14}
            labelColor="onGradient"
          />
        </View>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {borderRadius: radius.card, boxShadow: colors.floatingShadow},
  card: {
    minHeight: 116,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  wideCard: {padding: spacing.xl},
  total: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
  chart: {flexGrow: 1, justifyContent: 'flex-end'},
  change: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.gradientShade,
  },
}));
