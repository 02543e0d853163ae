import {StyleSheet} from 'react-native';
import {AppText} from '../AppText/AppText';
import {RowGroup} from '../Card/Card';
import {RowContainer} from '../ListRow/ListRow';

/** A card of `{label, value, onPress?}` rows. Rows without a value are left out. */
export function PropertyList({properties}) {
  return (
    <RowGroup>
      {properties
        .filter(property => property.value)
        .map(({label, value, onPress}) => (
          <RowContainer key={label} onPress={onPress}>
            <AppText color="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText
              selectable={!onPress}
              color={onPress ? 'info' : 'text'}
              align="right"
              style={styles.value}>
              {value}
            </AppText>
          </RowContainer>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '45%'},
  value: {flex: 1},
});
