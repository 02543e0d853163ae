import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useContext, useState} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet} from 'react-native';
import {Button, Sheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {ThemeContext} from '../../theme';

const PATTERN_BY_MODE = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function parseValue(value, mode) {
  const now = new Date();
  return value ? parse(value, PATTERN_BY_MODE[mode], now) : now;
}

function IosPickerSheet({mode, label, value, onSelect, onClose}) {
  const {t, language} = useTranslation();
  const colorScheme = useContext(ThemeContext);
  const [date, setDate] = useState(() => parseValue(value, mode));

  function confirmDate() {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      isOpen
      title={label}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
      onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={date}
        locale={language}
        themeVariant={colorScheme}
        style={styles.picker}
        onValueChange={(event, newDate) => setDate(newDate)}
      />
    </Sheet>
  );
}

/** @param {import('../deviceServices').DateInputProps} props */
export function DateInput({mode, label, value, onChange, children}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const selectDate = date => onChange(format(date, PATTERN_BY_MODE[mode]));

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      sheet.open();
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      is24Hour: true,
      positiveButton: {label: t('common.done')},
      negativeButton: {label: t('common.cancel')},
      onValueChange: (event, date) => selectDate(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${value || t('common.choose')}`}
        style={({pressed}) => pressed && styles.pressed}
        onPress={openPicker}>
        {children}
      </Pressable>
      {sheet.isOpen && (
        <IosPickerSheet
          mode={mode}
          label={label}
          value={value}
          onSelect={selectDate}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
  pressed: {opacity: 0.7},
});
