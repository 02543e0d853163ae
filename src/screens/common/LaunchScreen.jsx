import {View} from 'react-native';
import {Logo} from '../../components';
import {createStyleHook} from '../../theme';

/** Continues the native launch screen while the stored sign-in is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
