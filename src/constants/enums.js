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
export const PAYMENT_METHODS = ['bank', 'cash', 'cheque', 'other'];
