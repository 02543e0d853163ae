import {startTransition, useOptimistic} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {Input} from './Input';

/**
 * Shows typed text at once, and calls `onChangeText` in a transition, so the
 * results never delay typing. `trailing` is shown while the input is empty.
 */
export function SearchInput({
  value,
  onChangeText,
  placeholder,
  trailing,
  ...inputProps
}) {
  const {t} = useTranslation();
  const [text, setOptimisticText] = useOptimistic(value);

  function changeText(newText) {
    startTransition(() => {
      setOptimisticText(newText);
      onChangeText(newText);
    });
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      color="secondary"
      size={18}
      onPress={() => changeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      value={text}
      placeholder={placeholder}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={text ? clearButton : trailing}
      onChangeText={changeText}
      {...inputProps}
    />
  );
}
