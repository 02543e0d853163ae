import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import {radius, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Touchable} from '../Touchable/Touchable';
import {getTicks} from './getTicks';

const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 4;
const LABEL_HEIGHT = 16;
const AXIS_WIDTH = 44;
const LABEL_PROPS = {variant: 'tab', maxFontSizeMultiplier: 1};

function Bar({bar, width, height, getY, labelColor}) {
  const colors = useColors();
  const {label, value, valueLabel, description, isSelected, onPress} = bar;
  const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(0)));
  const top = value < 0 ? getY(0) : getY(0) - barHeight;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? {role: 'radio', 'aria-checked': isSelected, onPress}
    : {role: 'img', accessible: true};

  return (
    <Container aria-label={description} style={styles.bar} {...containerProps}>
      <Svg width={width} height={height}>
        <Rect
          y={top}
          width={width}
          height={barHeight}
          rx={Math.min(BAR_RADIUS, barHeight / 2)}
          fill={colors[bar.color]}
          fillOpacity={bar.isDimmed ? 0.3 : 1}
        />
      </Svg>
      {valueLabel ? (
        <AppText
          {...LABEL_PROPS}
          align="center"
          color={labelColor}
          style={[styles.valueLabel, {top: top - LABEL_HEIGHT}]}>
          {valueLabel}
        </AppText>
      ) : null}
      <AppText {...LABEL_PROPS} color={labelColor}>
        {label}
      </AppText>
    </Container>
  );
}

function Axis({ticks, height, getY, formatTick}) {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height + 1}>
        {ticks.map(tick => (
          <Line
            key={tick}
            x1={AXIS_WIDTH}
            x2="100%"
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.border}
            strokeDasharray={tick === 0 ? undefined : '3 3'}
          />
        ))}
      </Svg>
      {ticks.map(tick => (
        <AppText
          key={tick}
          {...LABEL_PROPS}
          color="secondary"
          style={[styles.tickLabel, {top: getY(tick) - LABEL_HEIGHT / 2}]}>
          {formatTick(tick)}
        </AppText>
      ))}
    </View>
  );
}

/**
 * `bars` are `{label, description, value, color, valueLabel?, isDimmed?,
 * isSelected?, onPress?}`. A negative value extends below the baseline.
 * `formatTick` adds a value axis with grid lines.
 */
export function BarChart({
  bars,
  height,
  barWidth,
  formatTick,
  labelColor = 'secondary',
}) {
  const values = bars.map(bar => bar.value);
  const ticks = formatTick ? getTicks(values) : [];
  const minValue = Math.min(0, ...values, ...ticks);
  const valueRange = Math.max(0, ...values, ...ticks) - minValue || 1;
  const hasLabelsAbove = formatTick || bars.some(bar => bar.valueLabel);
  const plotHeight = height - (hasLabelsAbove ? LABEL_HEIGHT : 0);
  const getY = value => height - (plotHeight * (value - minValue)) / valueRange;

  return (
    <View>
      {formatTick && (
        <Axis
          ticks={ticks}
          height={height}
          getY={getY}
          formatTick={formatTick}
        />
      )}
      <View style={[styles.bars, formatTick && styles.besideAxis]}>
        {bars.map(bar => (
          <Bar
            key={bar.label}
            bar={bar}
            width={barWidth}
            height={height}
            getY={getY}
            labelColor={labelColor}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps six bars 44 points wide on a 320-point screen.
  bars: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  besideAxis: {marginHorizontal: 0, paddingLeft: AXIS_WIDTH},
  bar: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.badge,
  },
  valueLabel: {position: 'absolute', left: -spacing.sm, right: -spacing.sm},
  tickLabel: {position: 'absolute'},
});
