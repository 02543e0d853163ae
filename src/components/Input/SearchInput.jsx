import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {Input} from './Input';

/** `trailing` is shown while the input is empty. */
export function SearchInput({
  value,
  onChangeText,
  placeholder,
  trailing,
  ...inputProps
}) {
  const {t} = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      color="secondary"
      size={18}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      value={value}
      placeholder={placeholder}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={value ? clearButton : trailing}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
}
