import {View} from 'react-native';
import {createStyleHook, radius, useColors} from '../../theme';

/** `fraction` is 0 to 1. */
export function ProgressBar({fraction, color = 'primary', label}) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {height: 6, borderRadius: radius.pill, backgroundColor: colors.field},
  bar: {height: '100%', borderRadius: radius.pill},
}));
