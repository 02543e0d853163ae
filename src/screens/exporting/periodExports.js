/** The exports of a period, by section. `name` is the key under `exporting.kinds`. */
export const PERIOD_EXPORTS_BY_SECTION = {
  tradeRecords: [
    {
      name: 'purchaseRecords',
      path: '/exports/purchase-records',
      icon: 'cart-outline',
      tone: 'info',
    },
    {
      name: 'inspectionRecords',
      path: '/exports/inspection-records',
      icon: 'clipboard-check-outline',
      tone: 'success',
    },
    {
      name: 'salesRecords',
      path: '/exports/sales-records',
      icon: 'tag-outline',
      tone: 'info',
    },
    {
      name: 'outboundRecords',
      path: '/exports/outbound-records',
      icon: 'truck-check-outline',
      tone: 'accent',
    },
    {
      name: 'returnRecords',
      path: '/exports/return-records',
      icon: 'arrow-u-left-top',
      tone: 'warning',
    },
  ].map(kind => ({...kind, permission: 'stock.read'})),
  activity: [
    {
      name: 'orders',
      path: '/exports/orders',
      permission: 'orders.read',
      icon: 'clipboard-text-outline',
      tone: 'info',
    },
    {
      name: 'stockMoves',
      path: '/exports/stock-moves',
      permission: 'stock.read',
      icon: 'swap-vertical',
      tone: 'accent',
    },
    {
      name: 'payments',
      path: '/exports/payments',
      permission: 'payments.read',
      icon: 'cash-multiple',
      tone: 'success',
    },
    {
      name: 'touchpoints',
      path: '/exports/touchpoints',
      permission: 'pipeline.read',
      icon: 'message-text-outline',
      tone: 'info',
    },
    {
      name: 'auditEntries',
      path: '/exports/audit-entries',
      permission: 'audit.read',
      icon: 'history',
      tone: 'neutral',
    },
  ],
};
