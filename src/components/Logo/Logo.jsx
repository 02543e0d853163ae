import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme';
import {Gradient} from '../Gradient/Gradient';

/** The Lotwise mark: a carton whose front edges form a check mark. */
export function Logo({size = 64}) {
  const colors = useColors();
  return (
    <Gradient style={{width: size, height: size, borderRadius: size * 0.28}}>
      <View>
        <Svg
          width={size}
          height={size}
          viewBox="0 0 64 64"
          fill="none"
          stroke={colors.onGradient}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d="M39 17 32 13 15.5 22.5v19L32 51l16.5-9.5V31" />
          <Path d="m24 29.5 8 7 17-16.5M32 36.5V51" />
        </Svg>
      </View>
    </Gradient>
  );
}
