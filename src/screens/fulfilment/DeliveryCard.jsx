import {Card, FieldRow, Section, TextField} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

/** The details of a shipment that its delivery note prints. */
export function DeliveryCard() {
  const {t} = useTranslation();
  const getFieldProps = name => ({
    name: `delivery.${name}`,
    label: t(`fulfilment.delivery.${name}`),
  });
  return (
    <Section title={t('fulfilment.delivery.title')}>
      <Card gap="lg">
        <TextField {...getFieldProps('carrier')} maxLength={100} />
        <FieldRow>
          <TextField {...getFieldProps('contactName')} maxLength={100} />
          <TextField
            {...getFieldProps('contactPhone')}
            inputMode="tel"
            maxLength={50}
          />
        </FieldRow>
        <TextField {...getFieldProps('address')} maxLength={300} />
        <TextField
          {...getFieldProps('transportConditions')}
          placeholder={t('fulfilment.delivery.defaultConditions')}
          maxLength={200}
        />
      </Card>
    </Section>
  );
}
