// The comment beside a route lists its params. A form without `id` creates a record.
export const ROUTES = {
  signIn: 'SignIn',
  createCompany: 'CreateCompany',
  joinTeam: 'JoinTeam',
  resetPassword: 'ResetPassword',

  home: 'Home', // screen: one of the five tabs, params
  dashboard: 'Dashboard',
  customerList: 'CustomerList', // view, stage, type, ownerId
  orderList: 'OrderList', // kind, status, counterpartyId
  stockList: 'StockList', // view: lowStock | nearExpiry | expired | held | quarantined | recalled
  more: 'More',

  customerDetail: 'CustomerDetail', // id
  customerForm: 'CustomerForm', // id
  contactForm: 'ContactForm', // id | customerId
  touchpointForm: 'TouchpointForm', // id | customerId, type
  followUps: 'FollowUps', // view
  opportunityBoard: 'OpportunityBoard', // stage
  opportunityForm: 'OpportunityForm', // id | customerId

  productList: 'ProductList', // specialty, deviceClass, view: lowStock | archived
  productDetail: 'ProductDetail', // id
  productForm: 'ProductForm', // id
  partnerList: 'PartnerList', // kind, category, region, view: archived
  partnerDetail: 'PartnerDetail', // id
  partnerForm: 'PartnerForm', // id

  certificateList: 'CertificateList', // ownerType, validity: expiring | unverified | …
  certificateDetail: 'CertificateDetail', // id
  certificatePack: 'CertificatePack', // id of the order
  certificateForm: 'CertificateForm', // id | previousCertificateId | ownerType, ownerId, type

  orderDetail: 'OrderDetail', // id
  shareOrder: 'ShareOrder', // id
  orderEditor: 'OrderEditor', // id | copiedOrderId | kind, counterpartyId, opportunityId, productId, qty
  receiveGoods: 'ReceiveGoods', // id of the order
  shipGoods: 'ShipGoods', // id of the order
  returnGoods: 'ReturnGoods', // id of the order
  correctReceipt: 'CorrectReceipt', // id of the order
  stockDocument: 'StockDocument', // id

  productStock: 'ProductStock', // id of the product
  batchDetail: 'BatchDetail', // id
  stockCount: 'StockCount',
  stockCountReview: 'StockCountReview',
  stockCountDetail: 'StockCountDetail', // id
  scanBatch: 'ScanBatch',

  finance: 'Finance', // kind, grouping: counterparty, view: overdue | deposit | refund | an ageing bucket
  counterpartyBalance: 'CounterpartyBalance', // id of the customer or partner
  statement: 'Statement', // id of the customer or partner
  transferForm: 'TransferForm', // kind, counterpartyId

  reports: 'Reports', // report, period, breakdown
  salesEntries: 'SalesEntries', // period, title, and the filters of its API route
  ranking: 'Ranking', // name, title, and the filters of its API route

  ticketList: 'TicketList', // status, assigneeId, category, customerId, batchId
  ticketDetail: 'TicketDetail', // id
  ticketForm: 'TicketForm', // id | customerId, batchId

  team: 'Team',
  memberDetail: 'MemberDetail', // id
  handOver: 'HandOver', // formerOwnerId
  profile: 'Profile',
  companyProfile: 'CompanyProfile',
  companyForm: 'CompanyForm',

  search: 'Search',
  syncStatus: 'SyncStatus',
  unsentChange: 'UnsentChange', // id of the record
  auditLog: 'AuditLog', // recordId | tableName, action, userId, createdUntil
  importData: 'ImportData',
  importFile: 'ImportFile', // resource
  exportData: 'ExportData',
};
