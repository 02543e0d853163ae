import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

/** Whether text has little room: on a small phone, or with enlarged text. */
export function useIsNarrowLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < sizes.narrowLayoutWidth;
}
