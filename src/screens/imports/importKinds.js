/** In the order of moving in: stock and balances refer to the lists before them. */
const IMPORT_KINDS = [
  {
    resource: 'products',
    permission: 'products.write',
    icon: 'tag-outline',
    tone: 'info',
  },
  {
    resource: 'customers',
    permission: 'customers.write',
    icon: 'hospital-building',
    tone: 'info',
  },
  {
    resource: 'partners',
    permission: 'partners.write',
    icon: 'handshake-outline',
    tone: 'accent',
  },
  {
    resource: 'opening-stock',
    permission: 'stock.write',
    icon: 'package-variant-closed',
    tone: 'accent',
  },
  {
    resource: 'opening-balances',
    permission: 'payments.write',
    icon: 'cash-multiple',
    tone: 'success',
  },
];

export function getImportKinds(hasPermission) {
  return IMPORT_KINDS.filter(kind => hasPermission(kind.permission));
}
