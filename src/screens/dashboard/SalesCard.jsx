import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  AppText,
  BarChart,
  Gradient,
  Icon,
  Row,
  Touchable,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {ROUTES} from '../../navigation/routeNames';
import {createStyleHook, radius, sizes, spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {shiftPeriod} from '../../utils/periods';
import {joinParts} from '../../utils/text';
import {PeriodSheet} from '../reports/PeriodSheet';
import {useSelectedSales} from './useSelectedSales';

/** A month in progress is compared with the same days of the previous month. */
function SalesChange({sales, isInProgress}) {
  const {t} = useTranslation();
  const {formatShortMonth} = useFormat();
  const styles = useStyles();
  const percent = Math.round(
    (sales.salesTotalFen / sales.previousSalesTotalFen - 1) * 100,
  );
  const isDown = percent < 0;

  return (
    <Row gap="xs" style={styles.pill}>
      <Icon
        name={isDown ? 'trending-down' : 'trending-up'}
        size={14}
        color="onGradient"
      />
      <AppText variant="badge" color="onGradient">
        {t(`dashboard.salesChange.${isInProgress ? 'toDate' : 'wholeMonth'}`, {
          change: `${isDown ? '−' : '+'}${Math.abs(percent)}%`,
          month: formatShortMonth(shiftPeriod(sales.month, -1)),
        })}
      </AppText>
    </Row>
  );
}

function MonthButton({month, onSelect}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const sheet = useDisclosure();
  const styles = useStyles();

  return (
    <>
      <Touchable
        aria-label={`${t('reports.period.chooseMonth')}: ${formatMonth(month)}`}
        onPress={() => sheet.open()}
        style={styles.monthButton}>
        <Row gap="xxs" style={styles.pill}>
          <AppText
            variant="badge"
            color="onGradient"
            maxFontSizeMultiplier={1.2}>
            {formatMonth(month)}
          </AppText>
          <Icon name="chevron-down" size={16} color="onGradient" />
        </Row>
      </Touchable>
      <PeriodSheet
        {...sheet.sheetProps}
        isMonthOnly
        value={month}
        onSelect={onSelect}
      />
    </>
  );
}

export const SalesCard = observer(({figures}) => {
  const {t} = useTranslation();
  const {formatMonth, formatShortMonth, formatCompactMoney, formatReportMoney} =
    useFormat();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const styles = useStyles();
  const {month, sales, trend, totalFen, error, selectMonth} =
    useSelectedSales(figures);

  const bars = trend.map(entry => ({
    label: formatShortMonth(entry.month),
    description: `${formatMonth(entry.month)}: ${formatShortMoney(entry.totalFen)}`,
    value: entry.totalFen,
    valueLabel: isWide ? formatCompactMoney(entry.totalFen) : undefined,
    color: entry.month === month ? 'onGradient' : 'onGradientMuted',
    isSelected: entry.month === month,
    onPress: () => selectMonth(entry.month),
  }));

  return (
    <View style={styles.shadow}>
      <Gradient style={styles.card}>
        <Touchable
          onPress={() =>
            navigation.navigate(ROUTES.salesEntries, {period: month})
          }
          style={styles.total}>
          <AppText variant="caption" color="onGradient" style={styles.caption}>
            {joinParts([
              t('dashboard.sales'),
              sales && t('finance.orderCount', {count: sales.salesOrderCount}),
            ])}
          </AppText>
          <Row wraps style={styles.amount}>
            <AppText variant={isWide ? 'display' : 'title'} color="onGradient">
              {totalFen === undefined ? '–' : formatReportMoney(totalFen)}
            </AppText>
            {sales?.previousSalesTotalFen > 0 && (
              <SalesChange
                sales={sales}
                isInProgress={month === figures.month}
              />
            )}
          </Row>
          {totalFen === undefined && error ? (
            <AppText variant="caption" color="onGradient">
              {describeError(error)}
            </AppText>
          ) : null}
        </Touchable>
        <MonthButton month={month} onSelect={selectMonth} />
        <BarChart
          bars={bars}
          height={isWide ? 110 : 36}
          barWidth={isWide ? 48 : 28}
          labelColor="onGradient"
        />
      </Gradient>
    </View>
  );
});

const MONTH_BUTTON_WIDTH = 112;

const useStyles = createStyleHook(colors => ({
  shadow: {borderRadius: radius.card, boxShadow: colors.floatingShadow},
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
  },
  total: {gap: spacing.xs, borderRadius: radius.control},
  caption: {paddingRight: MONTH_BUTTON_WIDTH},
  amount: {rowGap: spacing.xxs},
  monthButton: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.md,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.gradientShade,
  },
}));
