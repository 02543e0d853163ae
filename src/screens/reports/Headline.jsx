import {StyleSheet} from 'react-native';
import {AppText, Column, Icon, Touchable} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {radius} from '../../theme';

/** A report's main amount, which opens the list behind it. */
export function Headline({label, amountFen, onPress}) {
  const {formatReportMoney} = useFormat();
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <Column fills>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatReportMoney(amountFen)}
        </AppText>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
});
