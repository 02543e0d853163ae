import {StyleSheet} from 'react-native';
import {sizes} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Layout/Layout';
import {Touchable} from '../Touchable/Touchable';

function Stat({label, value, color, onPress}) {
  const content = (
    <>
      <AppText variant="heading" color={color} isNumeric>
        {value}
      </AppText>
      <Row gap="xxs">
        <AppText variant="footnote" color={onPress ? 'info' : 'secondary'}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-right" size={14} color="info" />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable style={[styles.stat, styles.target]} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <Column accessible style={styles.stat}>
      {content}
    </Column>
  );
}

/** Figures side by side. `stats` are `{label, value, color?, onPress?}`; false entries are left out. */
export function StatRow({stats}) {
  return (
    <Row wraps gap="md" align="flex-start">
      {stats.filter(Boolean).map(stat => (
        <Stat key={stat.label} {...stat} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {flexGrow: 1},
  target: {minHeight: sizes.touchTarget},
});
