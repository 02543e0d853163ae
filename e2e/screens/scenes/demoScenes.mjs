const IMPORT_FILE = {
  name: '产品清单.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    '货号,品名,单价\nHC-901,医用纱布块,12.50\nHC-902,弹性绷带,八元',
  ),
};

async function enterCountedQty(app) {
  // The device keeps the count that an earlier scene started.
  if (await app.page.getByText(app.t('counts.start')).isVisible()) {
    await app.pressButton('counts.start');
  }
  await app.page.getByRole('textbox').first().fill('3');
}

async function chooseImportFile(app) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('imports.chooseFile'),
  ]);
  await fileChooser.setFiles(IMPORT_FILE);
  await app.page.getByText(app.t('imports.errorAdvice')).waitFor();
}

const HOME_SCENES = [
  {screen: 'dashboard'},
  {screen: 'more'},
  {
    screen: 'more',
    state: 'signOut',
    afterOpen: app => app.pressButton('settings.signOut'),
  },
  {screen: 'search'},
  {
    screen: 'search',
    state: 'results',
    afterOpen: app => app.enterSearchText('骨'),
  },
];

const CUSTOMER_SCENES = [
  {screen: 'customerList'},
  {
    screen: 'customerList',
    state: 'noMatch',
    afterOpen: app => app.enterSearchText('qqqq'),
  },
  {
    screen: 'customerList',
    state: 'filter',
    afterOpen: app => app.pressButton('customers.stage'),
  },
  {
    screen: 'customerList',
    state: 'offline',
    beforeOpen: app => app.setAirplaneMode(true),
  },
  {screen: 'customerDetail', record: 'customer'},
  ...['profile', 'deals', 'orders', 'certificates'].map(tab => ({
    screen: 'customerDetail',
    state: tab,
    record: 'customer',
    afterOpen: app => app.selectTab(`customers.tabs.${tab}`),
  })),
  {
    screen: 'customerDetail',
    state: 'menu',
    record: 'customer',
    afterOpen: app => app.pressButton('common.moreActions'),
  },
  {screen: 'customerForm', record: 'customer'},
  {screen: 'contactForm'},
  {screen: 'touchpointForm'},
  {screen: 'followUps'},
  {screen: 'opportunityBoard'},
  {screen: 'opportunityForm', record: 'opportunity'},
  {screen: 'ticketList'},
  {screen: 'ticketDetail', record: 'ticket'},
  {screen: 'ticketForm', record: 'ticket'},
  {
    screen: 'ticketForm',
    state: 'refused',
    afterOpen: app => app.pressButton('tickets.save'),
  },
];

const CATALOGUE_SCENES = [
  {screen: 'productList'},
  {screen: 'productDetail', record: 'product'},
  {screen: 'productForm', record: 'product'},
  {screen: 'partnerList'},
  {screen: 'partnerDetail', record: 'partner'},
  {screen: 'partnerForm', record: 'partner'},
  {screen: 'certificateList'},
  {screen: 'certificateDetail', record: 'certificate'},
  {
    screen: 'certificateDetail',
    state: 'unverified',
    record: 'unverifiedCertificate',
  },
  {screen: 'certificateForm'},
  {
    screen: 'certificateForm',
    state: 'refused',
    afterOpen: app => app.pressButton('certificates.save'),
  },
  {screen: 'certificatePack', record: 'unpaidSale'},
];

const ORDER_SCENES = [
  {screen: 'orderList'},
  {
    screen: 'orderList',
    state: 'selected',
    record: 'submittedSale',
    recordParam: 'selectedId',
    params: {status: 'submitted'},
  },
  {screen: 'orderDetail', state: 'refused', record: 'blockedSale'},
  {screen: 'orderDetail', state: 'draft', record: 'draftSale'},
  {screen: 'orderDetail', state: 'submitted', record: 'submittedSale'},
  {
    screen: 'orderDetail',
    state: 'approval',
    record: 'submittedSale',
    afterOpen: app => app.pressButton('orders.actions.approve'),
  },
  {screen: 'orderDetail', state: 'fulfilled', record: 'unpaidSale'},
  {
    screen: 'orderDetail',
    state: 'payment',
    record: 'unpaidSale',
    afterOpen: app => app.pressButton('orders.sales.pay'),
  },
  {screen: 'orderEditor', record: 'draftSale'},
  {screen: 'orderEditor', state: 'new', params: {kind: 'purchase'}},
  {
    screen: 'orderEditor',
    state: 'productPicker',
    record: 'draftSale',
    afterOpen: app => app.pressButton('orders.editor.addProduct'),
  },
  {screen: 'shareOrder', record: 'saleToShip'},
  {screen: 'receiveGoods', record: 'purchaseToReceive'},
  {screen: 'shipGoods', record: 'saleToShip'},
  {screen: 'shipGoods', state: 'refused', record: 'draftSale'},
  {screen: 'returnGoods', record: 'unpaidSale'},
  {screen: 'correctReceipt', record: 'receivedPurchase'},
  {screen: 'stockDocument', record: 'shipment'},
];

const STOCK_SCENES = [
  {screen: 'stockList'},
  {screen: 'productStock', record: 'product'},
  {screen: 'batchDetail', record: 'batch'},
  {screen: 'batchDetail', state: 'recalled', record: 'recalledBatch'},
  {
    screen: 'batchDetail',
    state: 'dispose',
    record: 'batch',
    afterOpen: app => app.chooseMenuAction('stock.actions.dispose.title'),
  },
  {screen: 'scanBatch'},
  {screen: 'stockCount'},
  {screen: 'stockCount', state: 'inProgress', afterOpen: enterCountedQty},
  {
    screen: 'stockCountReview',
    startScreen: 'stockCount',
    afterOpen: async app => {
      await enterCountedQty(app);
      await app.pressButton('counts.review');
    },
  },
  {screen: 'stockCountDetail', record: 'stockCount'},
];

const FINANCE_SCENES = [
  {screen: 'finance'},
  {screen: 'counterpartyBalance', record: 'debtor'},
  {screen: 'statement', record: 'debtor'},
  {
    screen: 'statement',
    state: 'failed',
    record: 'partner',
    beforeOpen: app => app.failRequests('/statements'),
  },
  {screen: 'transferForm', params: {kind: 'sales'}},
  ...['sales', 'pipeline', 'ageing', 'stock'].map(report => ({
    screen: 'reports',
    state: report,
    params: {report},
  })),
  {
    screen: 'ranking',
    startScreen: 'reports',
    params: {breakdown: 'customers'},
    afterOpen: app => app.pressRow('reports.others'),
  },
  {screen: 'salesEntries'},
];

const COMPANY_SCENES = [
  {screen: 'team'},
  {
    screen: 'team',
    state: 'invite',
    afterOpen: app => app.pressButton('team.invites.create'),
  },
  {screen: 'memberDetail', record: 'salesRep'},
  {screen: 'handOver'},
  {screen: 'profile'},
  {screen: 'companyProfile'},
  {screen: 'companyForm'},
  {screen: 'auditLog'},
  {
    screen: 'auditLog',
    state: 'failed',
    params: {action: 'recall'},
    beforeOpen: app => app.failRequests('/audit-entries'),
  },
  {screen: 'syncStatus'},
  {screen: 'exportData'},
  {screen: 'importData'},
  {screen: 'importFile', params: {resource: 'products'}},
  {
    screen: 'importFile',
    state: 'refused',
    params: {resource: 'products'},
    afterOpen: chooseImportFile,
  },
];

/** What the demo company's manager sees. None of these changes the server's data. */
export const DEMO_SCENES = [
  ...HOME_SCENES,
  ...CUSTOMER_SCENES,
  ...CATALOGUE_SCENES,
  ...ORDER_SCENES,
  ...STOCK_SCENES,
  ...FINANCE_SCENES,
  ...COMPANY_SCENES,
];
