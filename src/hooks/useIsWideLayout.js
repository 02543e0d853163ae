import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}
