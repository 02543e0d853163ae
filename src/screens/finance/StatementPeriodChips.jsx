import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {Chip, ChipRow, DateField, FieldRow, FormSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getPeriod, PERIOD_NAMES} from '../../utils/statementPeriods';

function CustomPeriodSheet({period, submitLabel, onSubmit, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: period});
  return (
    <FormSheet
      form={form}
      title={t('finance.statement.periods.custom')}
      submitLabel={submitLabel ?? t('finance.statement.show')}
      onSubmit={onSubmit}
      onClose={onClose}>
      <FieldRow>
        <DateField
          name="startOn"
          label={t('finance.statement.startOn')}
          isRequired
        />
        <DateField
          name="endOn"
          label={t('finance.statement.endOn')}
          isRequired
          validate={(endOn, {startOn}) =>
            endOn < startOn ? t('fieldErrors.not_after_start') : undefined
          }
        />
      </FieldRow>
    </FormSheet>
  );
}

/** `selection` is `{name, period}`. */
export const StatementPeriodChips = observer(
  ({selection, submitLabel, onChange}) => {
    const {t} = useTranslation();
    const {today} = useStores();
    const sheet = useDisclosure();
    return (
      <>
        <ChipRow>
          <Chip
            icon="calendar-range"
            label={t('finance.statement.periods.custom')}
            isHighlighted={selection.name === 'custom'}
            onPress={sheet.open}
          />
          {PERIOD_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`finance.statement.periods.${name}`)}
              isSelected={selection.name === name}
              onPress={() => onChange({name, period: getPeriod(name, today)})}
            />
          ))}
        </ChipRow>
        {sheet.isOpen && (
          <CustomPeriodSheet
            period={selection.period}
            submitLabel={submitLabel}
            onSubmit={period => onChange({name: 'custom', period})}
            onClose={sheet.close}
          />
        )}
      </>
    );
  },
);
