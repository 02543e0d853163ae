import {createContext, useEffect, useImperativeHandle, useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {scrollInputIntoView} from './scrollInputIntoView';

/** The ref of the nearest FieldScrollView. */
export const FieldScrollContext = createContext(null);

/**
 * A ScrollView that keeps the focused input visible. Screen and Sheet shrink it
 * for the keyboard, so KeyboardAwareScrollView would reserve that space twice.
 */
export function FieldScrollView({ref, ...scrollProps}) {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollInputIntoView(
        scrollRef.current,
        TextInput.State.currentlyFocusedInput(),
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <FieldScrollContext value={scrollRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...scrollProps}
      />
    </FieldScrollContext>
  );
}
