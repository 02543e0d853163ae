import {StyleSheet, View} from 'react-native';

import {radius} from '../../theme';
import {sumBy} from '../../utils/collections';
import {Row} from '../Layout/Layout';

/** The shares of a total. `segments` are `{name, value, backgroundColor}`. */
export function StackedBar({segments}) {
  const total = sumBy(segments, segment => segment.value);

  return (
    <Row aria-hidden gap="xxs">
      {segments
        .filter(segment => segment.value > 0)
        .map(({name, value, backgroundColor}) => (
          <View
            key={name}
            style={[
              styles.segment,
              {flexGrow: (100 * value) / total, backgroundColor},
            ]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {height: 10, flexBasis: 10, borderRadius: radius.pill},
});
