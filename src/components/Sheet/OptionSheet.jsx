import {Icon} from '../Icon/Icon';
import {ListRow} from '../ListRow/ListRow';
import {Sheet, SheetContent} from './Sheet';

/** Chooses one of a few `options`: `{value, label, description?, icon?, tone?}`. */
export function OptionSheet({options, value, onSelect, ...sheetProps}) {
  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <SheetContent hasRows>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            titleColor={option.value === value ? 'info' : 'text'}
            subtitle={option.description}
            trailing={
              option.value === value ? <Icon name="check" color="info" /> : null
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </SheetContent>
    </Sheet>
  );
}
