import {StyleSheet} from 'react-native';
import {AppText} from '../AppText/AppText';
import {Column, Row} from '../Layout/Layout';

/** Figures side by side. `stats` are `{label, value, color?}`; false entries are left out. */
export function StatRow({stats}) {
  return (
    <Row wraps gap="md" align="flex-start">
      {stats.filter(Boolean).map(({label, value, color}) => (
        <Column key={label} accessible style={styles.stat}>
          <AppText variant="heading" color={color} isNumeric>
            {value}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {flexGrow: 1},
});
