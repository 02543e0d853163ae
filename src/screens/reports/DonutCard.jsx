import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  DonutChart,
  Row,
  StatRow,
  Touchable,
} from '../../components';
import {radius} from '../../theme';

/** A donut around a `percent` (null if undefined), beside `stats` as in StatRow. */
export function DonutCard({
  segments,
  percent,
  label,
  stats,
  onPress,
  children,
}) {
  return (
    <Card>
      {children}
      <Row wraps gap="lg" justify="space-evenly">
        <Touchable onPress={() => onPress()} style={styles.donut}>
          <DonutChart segments={segments}>
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {percent === null ? '–' : `${percent}%`}
            </AppText>
            <AppText
              variant="footnote"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </DonutChart>
        </Touchable>
        <Column gap="md">
          {stats.map(stat => (
            <StatRow key={stat.label} stats={[stat]} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  donut: {borderRadius: radius.pill},
});
