import {useWatch} from 'react-hook-form';
import {Platform} from 'react-native';
import {
  Banner,
  Card,
  ChipField,
  DateField,
  FieldRow,
  Section,
  TextField,
} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';
import {
  getDepartureTime,
  hasTemperatures,
  parseCelsius,
  TEMPERATURE_FIELD_NAMES,
  TRANSPORT_MODES,
} from '../../utils/transport';
import {buildOptions} from '../common/buildOptions';

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

/** The transport record of the cold-chain `products` in a delivery. Refused goods may lack one. */
export function TransportCard({products, hasAcceptedGoods}) {
  const {t} = useTranslation();
  const isStarted = useWatch({name: 'transport', compute: hasTemperatures});
  const isRequired = hasAcceptedGoods || isStarted;

  function validateCelsius(text) {
    if (text.trim() && parseCelsius(text) === null) {
      return t('fulfilment.transport.notTemperature');
    }
  }

  function validateDeparture(time, {transport}) {
    if (getDepartureTime(transport) > new Date()) {
      return t('fulfilment.transport.departsInFuture');
    }
  }

  return (
    <Section title={t('fulfilment.transport.title')}>
      <Card gap="lg">
        <Banner
          icon="snowflake"
          message={products
            .map(({name, storageConditions}) =>
              joinParts([name, storageConditions]),
            )
            .join('\n')}
        />
        <ChipField
          name="transport.mode"
          label={t('fulfilment.transport.mode')}
          isRequired={isRequired}
          options={buildOptions(
            t,
            'fulfilment.transport.modes',
            TRANSPORT_MODES,
          )}
        />
        <FieldRow>
          <DateField
            name="transport.departureDate"
            label={t('fulfilment.transport.departureDate')}
            isRequired
          />
          <DateField
            name="transport.departureTime"
            mode="time"
            label={t('fulfilment.transport.departureTime')}
            isRequired={isRequired}
            validate={validateDeparture}
          />
        </FieldRow>
        <FieldRow>
          {TEMPERATURE_FIELD_NAMES.map(name => (
            <TextField
              key={name}
              name={`transport.${name}`}
              label={t(`fulfilment.transport.${name}`)}
              keyboardType={SIGNED_KEYBOARD_TYPE}
              isRequired={isRequired}
              validate={validateCelsius}
            />
          ))}
        </FieldRow>
      </Card>
    </Section>
  );
}
