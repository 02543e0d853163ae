import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Row,
  StackedBar,
  Touchable,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, sizes, spacing, useColors} from '../../theme';
import {AGEING_BUCKETS, getAgeingBuckets} from '../../utils/balances';
import {sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';

function AgeingChart({buckets, view, onSelectView}) {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const segments = buckets.map(({name, amountFen}) => ({
    name,
    value: amountFen,
    backgroundColor: colors.ageing[name],
  }));

  return (
    <>
      <StackedBar segments={segments} />
      <Row wraps style={styles.legend}>
        {segments.map(({name, value, backgroundColor}) => (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={name === view}
            aria-label={`${t(`finance.bucketTitles.${name}`)} ${formatMoney(value)}`}
            onPress={() => onSelectView(name === view ? undefined : name)}
            style={[styles.bucket, name === view && styles.selectedBucket]}>
            <Row gap="xxs">
              <View style={[styles.marker, {backgroundColor}]} />
              <AppText variant="footnote" color="secondary">
                {t(`finance.ageing.${name}`)}
              </AppText>
            </Row>
            <AppText variant="label" color="info" isNumeric>
              {formatCompactMoney(value)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

/** The total of `view` within the unsettled `orders`. Each ageing bucket selects its view. */
export const BalanceSummary = observer(({kind, view, orders, onSelectView}) => {
  const {t} = useTranslation();
  const {finance, today} = useStores();
  const listedOrders = finance.filterOrders(orders, view);
  const totalFen = sumBy(listedOrders, order =>
    finance.getAmountFen(order, view),
  );
  const buckets = getAgeingBuckets(orders, today).filter(
    ({name}) => view !== 'overdue' || name !== 'notDue',
  );

  return (
    <Card>
      <Column accessible>
        <Row wraps justify="space-between">
          <AppText variant="caption" color="secondary">
            {AGEING_BUCKETS.includes(view)
              ? t(`finance.bucketTitles.${view}`)
              : t(`finance.totals.${kind}.${view}`)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('finance.orderCount', {count: listedOrders.length})}
          </AppText>
        </Row>
        <AppText variant="display">{formatMoney(totalFen)}</AppText>
      </Column>
      {!['deposit', 'refund'].includes(view) && (
        <AgeingChart
          buckets={buckets}
          view={view}
          onSelectView={onSelectView}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook(colors => ({
  legend: {gap: 0, marginHorizontal: -spacing.sm, marginVertical: -spacing.xs},
  bucket: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    gap: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radius.badge,
  },
  selectedBucket: {backgroundColor: colors.tints.info},
  marker: {width: 6, height: 6, borderRadius: radius.pill},
}));
