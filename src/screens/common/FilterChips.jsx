import {observer} from 'mobx-react-lite';
import {Chip} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

/** A `count` of 0, as while the list loads, is left out. */
export function AllChip({filters, count}) {
  const {t} = useTranslation();
  return (
    <Chip
      label={count > 0 ? t('common.allCount', {count}) : t('common.all')}
      isSelected={!filters.hasFilters}
      onPress={filters.clearFilters}
    />
  );
}

/** Sets the filter `name` to `value`, or clears it when pressed again. */
export function ToggleChip({filters, name, value, label}) {
  const isSelected = filters.values[name] === value;
  return (
    <Chip
      label={label}
      isSelected={isSelected}
      onPress={() => filters.setFilter(name, isSelected ? undefined : value)}
    />
  );
}

/** Renders nothing while `store` has no archived record. */
export const ArchivedChip = observer(({filters, store}) => {
  const {t} = useTranslation();
  return (
    store.archivedRecords.length > 0 && (
      <ToggleChip
        filters={filters}
        name="view"
        value="archived"
        label={t('common.archived')}
      />
    )
  );
});
