import {StyleSheet} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Column, Row} from '../Layout/Layout';

const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 4;

/** `bars` are `{label, value, color, valueLabel?}`. A value of 0 or less has the minimum height. */
export function BarChart({bars, height, barWidth, labelColor = 'secondary'}) {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const labelProps = {
    variant: 'tab',
    color: labelColor,
    maxFontSizeMultiplier: 1,
  };

  return (
    <Row gap="xxs" align="flex-end" justify="space-between">
      {bars.map(({label, value, color, valueLabel}) => {
        const barHeight = Math.max(
          MIN_BAR_HEIGHT,
          Math.round((value / maxValue) * height),
        );
        return (
          <Column key={label} gap="xs" align="center" style={styles.bar}>
            {valueLabel ? (
              <AppText {...labelProps}>{valueLabel}</AppText>
            ) : null}
            <Svg width={barWidth} height={barHeight}>
              <Rect
                width={barWidth}
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={colors[color]}
              />
            </Svg>
            <AppText {...labelProps}>{label}</AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {minWidth: 24},
});
