import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {PLACEHOLDER_ID} from '../../test/inMemoryServer/contract';
import {serveSamples} from '../../test/inMemoryServer/serveSamples';
import {renderApp} from '../../test/renderApp';
import {prepareDevice} from '../../test/startStores';
import {ROUTES} from './routeNames';
import {authScreens} from './screens/authScreens';
import {STACK_SCREENS} from './stackScreens';
import {TAB_SCREENS} from './tabScreens';

// `value && <View />` renders 0 as text, which only a browser accepts.
const FALSY_VALUES = {string: '', integer: 0, number: 0, boolean: false};
const TRUTHY_VALUES = {string: 'Sample', integer: 1, number: 1, boolean: true};

// One page of active records, an open order line and an unassigned ticket.
const VALUE_BY_FIELD = {
  nextCursor: null,
  archivedAt: null,
  closedAt: null,
  qty: 2,
  active: true,
  role: 'sales',
  month: '2027-01',
  period: '2027-01',
};

const PARAMS_BY_ROUTE = {
  [ROUTES.importFile]: {resource: 'products'},
  [ROUTES.ranking]: {name: 'batches'},
  [ROUTES.salesEntries]: {},
};

function listHostNodes(nodes = [screen.toJSON()].flat()) {
  return nodes
    .filter(node => typeof node !== 'string')
    .flatMap(node => [node, ...listHostNodes(node.children ?? [])]);
}

function listStrings(nodes) {
  return nodes
    .flatMap(node => node.children)
    .filter(child => typeof child === 'string');
}

function isLoading() {
  return listHostNodes().some(({props}) => props['aria-label'] === 'Loading');
}

/** Throws unless the screen is mounted. */
function getNavigation(routeName) {
  return screen.root.find(
    ({props}) => props.route?.name === routeName && props.navigation,
  ).props.navigation;
}

async function expectValidScreen(name) {
  await waitFor(() => getNavigation(name));
  await waitFor(() =>
    expect({name, isLoading: isLoading()}).toEqual({name, isLoading: false}),
  );
  const nodes = listHostNodes();
  expect({
    name,
    bareStrings: listStrings(nodes.filter(node => node.type !== 'Text')),
    consoleErrors: console.error.mock.calls,
    hasFailed: listStrings(nodes).includes('Retry'),
  }).toEqual({name, bareStrings: [], consoleErrors: [], hasFailed: false});
}

async function expectValidSegments(name) {
  const tabList = screen.root.findAllByProps({role: 'tablist'}).at(-1);
  for (const segment of within(tabList).getAllByRole('tab')) {
    fireEvent.press(segment);
    await expectValidScreen(name);
  }
}

beforeEach(() => jest.spyOn(console, 'error'));

afterEach(() => console.error.mockRestore());

test('every signed-out screen renders on a phone', async () => {
  await renderApp();
  const navigation = getNavigation(ROUTES.signIn);

  for (const {name} of authScreens) {
    navigation.navigate(name);
    await expectValidScreen(name);
  }
});

test.each([
  ['falsy', {valueByType: FALSY_VALUES, enumIndex: 0}],
  ['truthy', {valueByType: TRUTHY_VALUES, enumIndex: 3}],
])(
  'every signed-in screen renders %s values on a phone',
  async (_, options) => {
    const {server, deviceServices} = await prepareDevice({role: 'manager'});
    serveSamples(server, {...options, valueByField: VALUE_BY_FIELD});
    deviceServices.location.getPosition.mockResolvedValue({
      status: 'ok',
      lat: 0,
      lng: 0,
    });
    await renderApp({server, deviceServices});
    const navigation = getNavigation(ROUTES.dashboard);

    for (const {name} of TAB_SCREENS) {
      navigation.navigate(name);
      await expectValidScreen(name);
    }
    for (const {name} of STACK_SCREENS) {
      navigation.push(name, PARAMS_BY_ROUTE[name] ?? {id: PLACEHOLDER_ID});
      await expectValidScreen(name);
      if ([ROUTES.customerDetail, ROUTES.reports].includes(name)) {
        await expectValidSegments(name);
      }
      navigation.popToTop();
    }
  },
  300_000,
);
