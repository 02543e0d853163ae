import {
  AppText,
  ListRow,
  PropertyList,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';
import {TEMPERATURE_FIELD_NAMES} from '../../utils/transport';
import {Quantity} from '../stock/Quantity';

export function TransportSection({transport}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  return (
    <Section title={t('fulfilment.transport.title')}>
      <PropertyList
        properties={[
          {
            label: t('fulfilment.transport.mode'),
            value: t(`fulfilment.transport.modes.${transport.mode}`),
          },
          {
            label: t('fulfilment.transport.departureTime'),
            value: formatDateTime(transport.departedAt),
          },
          ...TEMPERATURE_FIELD_NAMES.map(name => ({
            label: t(`fulfilment.transport.${name}`),
            value: String(transport[name]),
          })),
        ]}
      />
    </Section>
  );
}

export function RefusalSection({refusals}) {
  const {t} = useTranslation();
  return (
    <Section title={t('fulfilment.document.refusedGoods')}>
      <RowGroup>
        {refusals.map((refusal, index) => (
          <ListRow
            key={index}
            title={refusal.name}
            subtitle={joinParts([refusal.sku, refusal.spec, refusal.batchNo])}
            trailing={<Quantity qty={refusal.qty} unit={refusal.unit} />}>
            <AppText variant="caption" color="danger">
              {joinParts([
                refusal.reason,
                t(`fulfilment.refusal.dispositions.${refusal.disposition}`),
              ])}
            </AppText>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
