import {Icon, ListRow} from '../../components';

const ICON_NAMES_BY_ROLE = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

export function ChoiceRow({role, isChecked, ...rowProps}) {
  const [uncheckedIcon, checkedIcon] = ICON_NAMES_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? checkedIcon : uncheckedIcon}
          color={isChecked ? 'primary' : 'secondary'}
          size={24}
        />
      }
      {...rowProps}
    />
  );
}
