const EMPTY_SCREENS = [
  'dashboard',
  'customerList',
  'orderList',
  'stockList',
  'opportunityBoard',
  'followUps',
  'ticketList',
  'productList',
  'partnerList',
  'certificateList',
  'finance',
];

async function queueNewCustomer(app) {
  await app.setAirplaneMode(true);
  await app.fillField('common.counterpartyFields.name', '嘉兴湖畔口腔门诊部');
  await app.pressButton('customers.save');
  await app.page.getByText(app.t('customers.balanceOwed')).waitFor();
  await app.openScreen('syncStatus');
  await app.page.getByRole('button', {name: '嘉兴湖畔口腔门诊部'}).click();
}

const ROLE_SCENES = ['sales', 'warehouse', 'finance', 'service'].map(role => ({
  screen: 'dashboard',
  state: role,
  account: role,
}));

const NEW_COMPANY_SCENES = [
  ...EMPTY_SCREENS.map(screen => ({screen, state: 'empty'})),
  {
    screen: 'unsentChange',
    startScreen: 'customerForm',
    afterOpen: queueNewCustomer,
  },
].map(scene => ({...scene, account: 'newCompany'}));

const SIGNED_OUT_SCENES = [
  {screen: 'signIn'},
  {
    screen: 'signIn',
    state: 'refused',
    afterOpen: app => app.pressButton('auth.signIn'),
  },
  {screen: 'createCompany'},
  {screen: 'joinTeam'},
  {screen: 'resetPassword'},
].map(scene => ({...scene, account: 'signedOut'}));

/** What the other roles, a new company and a signed-out user see. */
export const ACCOUNT_SCENES = [
  ...ROLE_SCENES,
  ...NEW_COMPANY_SCENES,
  ...SIGNED_OUT_SCENES,
];
