import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {OptionSheet} from '../Sheet/OptionSheet';
import {Chip} from './Chip';

/** Chooses one of `options` in a sheet. An undefined `value` means all. */
export function FilterChip({label, options, value, onChange}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        trailingIcon="chevron-down"
        isHighlighted={Boolean(selectedOption)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={label}
        options={[{value: undefined, label: t('common.all')}, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
