import {Children, useContext, useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText/AppText';
import {FieldScrollContext} from '../FieldScrollView/FieldScrollView';
import {scrollInputIntoView} from '../FieldScrollView/scrollInputIntoView';
import {Row} from '../Layout/Layout';

function isBlank(value) {
  return value === null || value === undefined || String(value).trim() === '';
}

/** `validate(value, formValues)` returns the error message, or nothing if valid. */
export function useField({name, isRequired, validate}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    name,
    rules: {
      validate: (value, formValues) =>
        (isRequired && isBlank(value)
          ? t('fieldErrors.required')
          : validate?.(value, formValues)) || true,
    },
  });
  return {field, errorMessage: fieldState.error?.message};
}

/**
 * A control with its label above, and its error or hint below. A control without
 * a text input passes `field.ref` as `ref`, so that an error scrolls it into view.
 */
export function Field({ref, label, hint, errorMessage, children}) {
  const scrollRef = useContext(FieldScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    focus: () => scrollInputIntoView(scrollRef?.current, viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {errorMessage || hint ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'secondary'}>
          {errorMessage || hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Fields side by side; they stack when the row is too narrow. */
export function FieldRow({children}) {
  return (
    <Row wraps gap="md" align="flex-start">
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.rowItem}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  rowItem: {flexGrow: 1, flexBasis: 140},
});
