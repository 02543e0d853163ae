import {renderHook} from '@testing-library/react-native';
import {WorkspaceContext} from '../../hooks/useStores';
import {useFieldDescriptions} from './useFieldDescriptions';

const PRODUCT_BY_ID = {plate: {name: 'Locking plate', spec: '8 holes'}};
const workspace = {
  company: {id: 'company'},
  products: {getById: id => PRODUCT_BY_ID[id]},
};

function WorkspaceProvider({children}) {
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

function renderDescriptions() {
  return renderHook(useFieldDescriptions, {wrapper: WorkspaceProvider}).result
    .current;
}

test.each([
  ['products', 'priceFen', 238050, '¥2,380.50'],
  ['products', 'priceFen', 0, '¥0.00'],
  ['products', 'isColdChain', false, 'No'],
  ['products', 'spec', '', 'Not set'],
  ['customers', 'type', 'hospital', 'Hospital'],
  ['customers', 'paymentTermDays', 30, '30 days'],
  ['certificates', 'coveredClasses', ['II', 'drug'], 'Class II, Drug'],
  ['certificates', 'validTo', '2027-06-30', '30 Jun 2027'],
  ['certificates', 'imageKeys', ['first', 'second'], '2 images'],
  ['batches', 'productId', 'plate', 'Locking plate · 8 holes'],
  ['batches', 'productId', 'uncached', 'A record that isn’t on this device'],
  [
    'orders',
    'lines',
    [{productId: 'plate', qty: 3, unitPriceFen: 1999}],
    'Locking plate · 8 holes: 3 × ¥19.99',
  ],
])('words %s.%s %j as %s', (tableName, field, value, expectedText) => {
  const {formatFieldValue} = renderDescriptions();

  expect(formatFieldValue(tableName, field, value)).toBe(expectedText);
});

test('labels an unknown field without showing its name', () => {
  const {getFieldLabel} = renderDescriptions();

  expect(getFieldLabel('products', 'futureField')).toBe('Other detail');
});
