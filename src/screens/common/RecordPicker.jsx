import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {v4 as createUuid} from 'uuid';
import {Field, PickerSheet, SelectButton, useField} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLatestCallback} from '../../hooks/useLatestCallback';

/**
 * A PickerSheet for the records of `store`. With `createForm` (`{label,
 * routeName, params?}`) it can open a RecordFormScreen, and selects the new record.
 */
export function RecordPicker({store, createForm, onSelect, ...sheetProps}) {
  const navigation = useNavigation();
  const newId = useRef(null);

  const selectNewRecord = useLatestCallback(() => {
    const record = store.getById(newId.current);
    newId.current = null;
    if (record) {
      onSelect(record);
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => selectNewRecord()),
    [navigation, selectNewRecord],
  );

  function openCreateForm() {
    newId.current = createUuid();
    navigation.push(createForm.routeName, {
      ...createForm.params,
      newId: newId.current,
    });
  }

  return (
    <PickerSheet
      createAction={
        createForm && {label: createForm.label, onPress: openCreateForm}
      }
      onSelect={onSelect}
      {...sheetProps}
    />
  );
}

/** A form field whose value is the id of a record, chosen in the sheet `Picker`. */
export const RecordField = observer(
  ({
    name,
    label,
    hint,
    placeholder,
    store,
    Picker,
    pickerProps,
    getTitle = record => record.name,
    isRequired,
    isDisabled,
    onChange,
  }) => {
    const {field, errorMessage} = useField({name, isRequired});
    const picker = useDisclosure();
    const selectedRecord = store.getById(field.value);

    function handleSelect(record) {
      field.onChange(record.id);
      onChange?.(record);
    }

    return (
      <Field
        ref={field.ref}
        label={label}
        hint={hint}
        errorMessage={errorMessage}>
        <SelectButton
          label={label}
          valueText={selectedRecord && getTitle(selectedRecord)}
          placeholder={placeholder}
          icon="chevron-right"
          hasError={Boolean(errorMessage)}
          isDisabled={isDisabled}
          onPress={picker.open}
        />
        <Picker
          {...picker.sheetProps}
          {...pickerProps}
          onSelect={handleSelect}
        />
      </Field>
    );
  },
);
