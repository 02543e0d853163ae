export const ROLES = ['manager', 'sales', 'warehouse', 'finance', 'service'];

export const CUSTOMER_TYPES = [
  'hospital',
  'distributor',
  'pharmacy',
  'clinic',
  'other',
];
export const CUSTOMER_STAGES = ['prospect', 'active', 'dormant', 'lost'];

export const TOUCHPOINT_TYPES = [
  'visit',
  'call',
  'message',
  'meeting',
  'email',
];

export const OPEN_OPPORTUNITY_STAGES = [
  'lead',
  'qualified',
  'quoted',
  'negotiating',
];
export const OPPORTUNITY_STAGES = [...OPEN_OPPORTUNITY_STAGES, 'won', 'lost'];

export const PARTNER_KINDS = ['supplier', 'distributor', 'both'];

export const DEVICE_CLASSES = ['I', 'II', 'III', 'drug'];

export const CERTIFICATE_OWNER_TYPES = [
  'company',
  'partner',
  'customer',
  'product',
];
export const PERMIT_TYPES = [
  'device_trading_permit',
  'device_trading_filing',
  'production_permit',
  'institution_permit',
  'drug_trading_permit',
  'permit_exemption',
];
export const CERTIFICATE_TYPES = [
  'business_licence',
  ...PERMIT_TYPES,
  'registration',
  'gmp',
  'authorization',
  'other',
];

export const ORDER_KINDS = ['purchase', 'sales'];
export const ORDER_STATUSES = [
  'draft',
  'submitted',
  'approved',
  'fulfilled',
  'cancelled',
];

export const HOLD_STATUSES = ['none', 'held', 'recalled'];
// What happened to goods that a receipt refused.
export const REFUSAL_DISPOSITIONS = ['sent_back', 'awaiting_collection'];

export const STOCK_MOVE_REASONS = [
  'receive',
  'ship',
  'adjust',
  'customer_return',
  'supplier_return',
  'dispose',
  'opening_stock',
  'correction',
];

export const PAYMENT_KINDS = ['payment', 'refund', 'reversal'];
export const PAYMENT_METHODS = ['bank', 'cash', 'cheque', 'other'];
export const CREDIT_NOTE_KINDS = ['return', 'correction', 'close', 'cancel'];
export const SALES_ENTRY_KINDS = ['order', 'return', 'close', 'cancel'];

// By days to expiry; every batch is in exactly one.
export const EXPIRY_BUCKETS = [
  'expired',
  'days0To30',
  'days31To90',
  'days91To180',
  'daysOver180',
  'noExpiry',
];
export const STOCK_VALUE_VIEWS = [
  'all',
  ...EXPIRY_BUCKETS,
  'nearExpiry',
  'uncosted',
];
