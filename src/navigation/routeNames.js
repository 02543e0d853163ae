// The comment beside a route lists its params. A form without `id` creates a record.
export const ROUTES = {
  signIn: 'SignIn',
  createCompany: 'CreateCompany',

  home: 'Home', // screen: one of the five tabs, params
  dashboard: 'Dashboard',
  customerList: 'CustomerList', // view, stage, type, ownerId
  orderList: 'OrderList', // kind, status, counterpartyId
  stockList: 'StockList', // view: lowStock | nearExpiry | expired | held
  more: 'More',

  customerDetail: 'CustomerDetail', // id
  customerForm: 'CustomerForm', // id
  opportunityBoard: 'OpportunityBoard', // stage

  productList: 'ProductList', // specialty, deviceClass, view: lowStock | archived
  productDetail: 'ProductDetail', // id
  productForm: 'ProductForm', // id
  partnerList: 'PartnerList', // kind, category, region, view: archived
  partnerDetail: 'PartnerDetail', // id
  partnerForm: 'PartnerForm', // id

  certificateList: 'CertificateList', // ownerType, validity: expiring | unverified | …
  certificateDetail: 'CertificateDetail', // id
  certificateForm: 'CertificateForm', // id | previousCertificateId | ownerType, ownerId, type

  orderDetail: 'OrderDetail', // id
  orderEditor: 'OrderEditor', // id | copiedOrderId | kind, counterpartyId, opportunityId, productId, qty
  receiveGoods: 'ReceiveGoods', // id of the order
  shipGoods: 'ShipGoods', // id of the order
  stockDocument: 'StockDocument', // id

  productStock: 'ProductStock', // id of the product
  batchDetail: 'BatchDetail', // id

  finance: 'Finance', // kind, view: overdue | deposit | refund
  monthlySales: 'MonthlySales',
};
