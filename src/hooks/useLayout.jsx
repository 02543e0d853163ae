import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

const IsWideContext = createContext(false);
const IsNarrowContext = createContext(false);

/** Observes the window once, so that a resize renders only when the layout changes. */
export function LayoutProvider({children}) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <IsWideContext value={width >= sizes.wideLayoutWidth}>
      <IsNarrowContext value={width / fontScale < sizes.narrowLayoutWidth}>
        {children}
      </IsNarrowContext>
    </IsWideContext>
  );
}

export function useIsWideLayout() {
  return useContext(IsWideContext);
}

/** Whether text has little room: on a small phone, or with enlarged text. */
export function useIsNarrowLayout() {
  return useContext(IsNarrowContext);
}
