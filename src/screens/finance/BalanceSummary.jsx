import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Card, Column, Row, StackedBar} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {radius, useColors} from '../../theme';
import {getAgeingBuckets} from '../../utils/balances';
import {sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';

function AgeingChart({buckets}) {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const colors = useColors();
  const segments = buckets.map(({name, amountFen}) => ({
    name,
    value: amountFen,
    backgroundColor: colors.ageing[name],
  }));

  return (
    <>
      <StackedBar segments={segments} />
      <Row wraps gap="xs" justify="space-between">
        {segments.map(({name, value, backgroundColor}) => (
          <Column key={name} accessible gap="xxs">
            <Row gap="xs">
              <View style={[styles.marker, {backgroundColor}]} />
              <AppText variant="footnote" color="secondary">
                {t(`finance.ageing.${name}`)}
              </AppText>
            </Row>
            <AppText variant="label" isNumeric>
              {formatCompactMoney(value)}
            </AppText>
          </Column>
        ))}
      </Row>
    </>
  );
}

/** The total of the listed `orders`, with its ageing where they are owed. */
export const BalanceSummary = observer(({kind, view, orders}) => {
  const {t} = useTranslation();
  const {finance, today} = useStores();
  const totalFen = sumBy(orders, order => finance.getAmountFen(order, view));
  const [notDueBucket, ...overdueBuckets] = getAgeingBuckets(orders, today);

  return (
    <Card>
      <Column accessible>
        <Row justify="space-between">
          <AppText variant="caption" color="secondary">
            {t(`finance.totals.${kind}.${view}`)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('finance.orderCount', {count: orders.length})}
          </AppText>
        </Row>
        <AppText variant="display">{formatMoney(totalFen)}</AppText>
      </Column>
      {view === 'owed' && (
        <AgeingChart buckets={[notDueBucket, ...overdueBuckets]} />
      )}
      {view === 'overdue' && <AgeingChart buckets={overdueBuckets} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  marker: {width: 6, height: 6, borderRadius: radius.pill},
});
