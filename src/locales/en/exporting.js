export const exporting = {
  title: 'Export to Excel',
  export: 'Export',
  exportNamed: 'Export: {{name}}',
  period: 'Period',
  usePeriod: 'Use this period',
  hint: 'Each list has its own export button, which follows its search and filters. A sheet holds up to {{maxRowCount, number}} rows.',
  sections: {tradeRecords: 'For an inspection', activity: 'Business activity'},
  kinds: {
    purchaseRecords: {
      name: 'Purchase records',
      contents: 'Suppliers, prices and amounts',
    },
    inspectionRecords: {
      name: 'Incoming inspection',
      contents: 'Accepted and refused goods',
    },
    salesRecords: {
      name: 'Sales records',
      contents: 'Buyers, licences and batches',
    },
    outboundRecords: {
      name: 'Outbound review',
      contents: 'Batches shipped, and by whom',
    },
    returnRecords: {
      name: 'Return records',
      contents: 'From customers, to suppliers',
    },
    orders: {name: 'Orders', contents: 'With their lines'},
    stockMoves: {name: 'Stock movements', contents: 'Every unit in and out'},
    payments: {name: 'Payments', contents: 'With refunds and reversals'},
    touchpoints: {name: 'Touchpoints', contents: 'Visits, calls and messages'},
    auditEntries: {name: 'Audit log', contents: 'Who changed what, and when'},
  },
  errors: {
    export_too_large:
      'An export holds up to {{maxRowCount, number}} rows. Choose a shorter period or narrow the filters.',
    export_out_of_date:
      'This list has rows that are not in sync with the server. Check Sync under More, then export again.',
  },
};
