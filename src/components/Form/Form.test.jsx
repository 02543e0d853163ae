import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {createDeviceServices} from '../../../test/inMemoryDevice';
import {DeviceServicesContext} from '../../hooks/useDeviceServices';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {ApiError} from '../../services/api/ApiError';
import {Button} from '../Button/Button';
import {DateField} from './DateField';
import {Form, FormError} from './Form';
import {MoneyField, NumberField} from './NumberField';
import {SelectField} from './SelectField';
import {TextField} from './TextField';

const FIELD_PROPS = {name: 'value', label: 'Value'};
const deviceServices = createDeviceServices();

function TestForm({value, saveValues, children}) {
  const form = useForm({defaultValues: {value}});
  const submitValues = useFormSubmit(form, saveValues);
  return (
    <DeviceServicesContext value={deviceServices}>
      <Form form={form} onSubmit={submitValues}>
        {children}
        <FormError />
        <Button label="Save" onPress={submitValues} />
      </Form>
    </DeviceServicesContext>
  );
}

function renderField(field, value = null) {
  const saveValues = jest.fn();
  render(
    <TestForm value={value} saveValues={saveValues}>
      {field}
    </TestForm>,
  );
  return saveValues;
}

function submitForm() {
  return act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Save'})),
  );
}

function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('Value'), text);
  return submitForm();
}

test.each([
  ['19.99', 1999, MoneyField],
  ['0', 0, MoneyField],
  ['', null, MoneyField],
  ['12', 12, NumberField],
])('saves the text "%s" as %p', async (text, value, FieldComponent) => {
  const saveValues = renderField(<FieldComponent {...FIELD_PROPS} />, 5);

  await submitText(text);

  expect(saveValues.mock.calls).toEqual([[{value}]]);
});

test.each([
  ['0.035', /price by the pack/, <MoneyField {...FIELD_PROPS} />],
  ['1.5', /whole number/, <NumberField {...FIELD_PROPS} />],
  ['0', /1 or more/, <NumberField {...FIELD_PROPS} min={1} />],
  ['11', /10 or less/, <NumberField {...FIELD_PROPS} max={10} />],
  ['abcd', /at most 3/, <TextField {...FIELD_PROPS} maxLength={3} />],
  ['  ', /required/, <TextField {...FIELD_PROPS} isRequired />],
])('refuses and keeps the text "%s" with %p', async (text, message, field) => {
  const saveValues = renderField(field);

  await submitText(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Value')).toHaveProp('value', text);
  expect(saveValues).not.toHaveBeenCalled();
});

test('shows a stored amount in yuan', () => {
  renderField(<MoneyField {...FIELD_PROPS} />, 128_050);

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('1280.50');
});

test('saves a picked date as calendar text', async () => {
  const saveValues = renderField(<DateField {...FIELD_PROPS} />);
  fireEvent(screen.getByLabelText('Value'), 'change', '2027-06-30');

  await submitForm();

  expect(saveValues).toHaveBeenCalledWith({value: '2027-06-30'});
});

test('clears an optional date', async () => {
  const saveValues = renderField(<DateField {...FIELD_PROPS} />, '2027-06-30');
  fireEvent.press(screen.getByRole('button', {name: 'Clear'}));

  await submitForm();

  expect(saveValues).toHaveBeenCalledWith({value: null});
});

test('saves the chosen option', async () => {
  const options = [{value: 'clinic', label: 'Clinic'}];
  const saveValues = renderField(
    <SelectField {...FIELD_PROPS} options={options} />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Value: Choose'}));
  fireEvent.press(screen.getByRole('radio', {name: 'Clinic'}));

  await submitForm();

  expect(saveValues).toHaveBeenCalledWith({value: 'clinic'});
});

test("shows the server's field error at the field", async () => {
  const saveValues = renderField(<TextField {...FIELD_PROPS} />);
  const details = {fields: {value: 'too_long'}};
  saveValues.mockRejectedValue(
    new ApiError('validation_failed', '', {details}),
  );

  await submitText('text');

  expect(screen.getByRole('alert')).toHaveTextContent('This is too long.');
});
