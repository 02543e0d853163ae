import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {
  Chip,
  ChipRow,
  DateField,
  FilterChip,
  FormSheet,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

function EndDateSheet({value = null, onChange, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {date: value}});
  return (
    <FormSheet
      form={form}
      title={t('audit.filters.date')}
      submitLabel={t('common.done')}
      onSubmit={({date}) => onChange(date ?? undefined)}
      onClose={onClose}>
      <DateField name="date" label={t('audit.filters.endDate')} />
    </FormSheet>
  );
}

function EndDateChip({value, onChange}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={
          value
            ? t('audit.filters.until', {date: formatShortDate(value)})
            : t('audit.filters.date')
        }
        trailingIcon="chevron-down"
        isHighlighted={Boolean(value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <EndDateSheet value={value} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}

export const AuditFilters = observer(({filters}) => {
  const {t} = useTranslation();
  const {users} = useStores();
  const listOptions = textKey =>
    Object.entries(t(textKey, {returnObjects: true})).map(([value, label]) => ({
      value,
      label,
    }));

  return (
    <ChipRow>
      <FilterChip
        label={t('audit.filters.tableName')}
        options={listOptions('audit.tables')}
        {...filters.getChipProps('tableName')}
      />
      <FilterChip
        label={t('audit.filters.action')}
        options={listOptions('audit.actions')}
        {...filters.getChipProps('action')}
      />
      <FilterChip
        label={t('audit.filters.user')}
        options={users.records.map(user => ({
          value: user.id,
          label: user.displayName,
        }))}
        {...filters.getChipProps('userId')}
      />
      <EndDateChip {...filters.getChipProps('createdUntil')} />
    </ChipRow>
  );
});
