import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useColors} from '../../theme';
import {sumBy} from '../../utils/collections';

const SIZE = 148;
const STROKE_WIDTH = 16;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  transform: `rotate(-90 ${CENTER} ${CENTER})`,
};

/** The shares of a total around `children`. `segments` are `{name, value, backgroundColor}`. */
export function DonutChart({segments, children}) {
  const colors = useColors();
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const sumValues = items => sumBy(items, segment => segment.value);
  const lengthPerUnit = CIRCUMFERENCE / sumValues(visibleSegments);
  const gap = visibleSegments.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {visibleSegments.length === 0 && (
            <Circle {...RING_PROPS} stroke={colors.field} />
          )}
          {visibleSegments.map(({name, value, backgroundColor}, index) => (
            <Circle
              key={name}
              {...RING_PROPS}
              stroke={backgroundColor}
              strokeDasharray={`${Math.max(1, value * lengthPerUnit - gap)} ${CIRCUMFERENCE}`}
              strokeDashoffset={
                -lengthPerUnit * sumValues(visibleSegments.slice(0, index))
              }
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH,
  },
});
