import {z} from 'zod';
import {CUSTOMER_TYPES, ORDER_KINDS, ORDER_STATUSES} from '../rules/enums.js';
import {ORDER_ACTIONS} from '../rules/orderActions.js';
import {getTotalFen} from '../rules/orderTotals.js';
import {
  actionBody,
  activeSince,
  createBody,
  recordResponse,
  searchableListQuery,
  updateBody,
} from './common.js';
import {
  amountFen,
  calendarDate,
  id,
  MAX_AMOUNT_FEN,
  qty,
  queryBoolean,
  reason,
  text,
  timestamp,
  timestampInput,
  version,
} from './fields.js';

export const MAX_LINE_COUNT = 200;

const lineFields = z.object({
  id: id.optional(),
  productId: id,
  qty,
  unitPriceFen: amountFen,
});

const draftFields = z.object({
  counterpartyId: id,
  opportunityId: id.nullable(),
  notes: text(2000),
  lines: z
    .array(lineFields)
    .max(MAX_LINE_COUNT)
    .refine(lines => getTotalFen(lines) <= MAX_AMOUNT_FEN, {
      message: `totalFen must not exceed ${MAX_AMOUNT_FEN}`,
      params: {fieldCode: 'too_large'},
    }),
});

export const createOrderBody = createBody
  .extend({kind: z.enum(ORDER_KINDS), ...draftFields.partial().shape})
  .required({counterpartyId: true})
  .meta({id: 'OrderCreate'});

export const updateOrderBody = updateBody
  .extend(draftFields.partial().shape)
  .meta({id: 'OrderUpdate'});

export const orderActionBody = actionBody.extend({version: version.optional()});

export const approveOrderBody = orderActionBody.extend({
  confirmedExcessFen: z.int().min(0).optional().meta({
    description: 'The amount over the credit limit that the manager accepts.',
  }),
});

export const billingBody = orderActionBody.extend({
  dueOn: calendarDate.optional(),
  invoiceNo: text(100).optional(),
});

export const terminateOrderBody = orderActionBody.extend({reason});

export const orderListQuery = searchableListQuery.extend({
  kind: z.enum(ORDER_KINDS).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  counterpartyId: id.optional(),
  customerId: id.optional(),
  isClosed: queryBoolean.optional(),
  createdBefore: timestampInput.optional(),
  activeSince,
});

const lineResponse = lineFields
  .extend({id, orderId: id, fulfilledQty: z.int(), returnedQty: z.int()})
  .meta({id: 'OrderLine'});

export const orderResponse = recordResponse
  .extend({
    ...draftFields.shape,
    orderNo: z.string(),
    kind: z.enum(ORDER_KINDS),
    status: z.enum(ORDER_STATUSES),
    counterparty: z.object({
      name: z.string(),
      type: z.enum([...CUSTOMER_TYPES, 'supplier']),
      region: z.string(),
      address: z.string(),
      phone: z.string(),
      paymentTermDays: z.int(),
    }),
    lines: z.array(lineResponse),
    invoiceNo: z.string(),
    isOpeningBalance: z.boolean(),
    totalFen: z.int(),
    paidFen: z.int().nullable(),
    creditNoteTotalFen: z.int(),
    fulfilledFen: z
      .int()
      .meta({description: 'The value of the goods that moved, less returns.'}),
    balanceFen: z
      .int()
      .nullable()
      .meta({description: 'Negative when a refund is due.'}),
    dueFen: z
      .int()
      .nullable()
      .meta({description: 'The amount that is overdue after dueOn.'}),
    dueOn: calendarDate.nullable(),
    createdBy: id,
    approvedBy: id.nullable(),
    approvedAt: timestamp.nullable(),
    approvedOn: calendarDate.nullable(),
    creditExcessFen: z.int().nullable().meta({
      description:
        'The amount over the credit limit that the approver confirmed.',
    }),
    closedAt: timestamp.nullable(),
    terminationReason: z.string(),
    searchKey: z.string(),
    allowedActions: z.array(z.enum(ORDER_ACTIONS)),
  })
  .meta({
    id: 'Order',
    description:
      'paidFen, balanceFen, dueFen and creditExcessFen are null without the permission payments.read.',
  });

export const orderCreditResponse = z
  .object({
    creditLimitFen: z.int().nullable(),
    balanceFen: z.int(),
    overdueFen: z.int(),
    balanceAfterApprovalFen: z.int(),
    excessFen: z.int(),
  })
  .meta({id: 'OrderCredit'});

export const lastPricesQuery = z.object({counterpartyId: id});

export const lastPricesResponse = z
  .object({
    items: z.array(
      z.object({productId: id, unitPriceFen: z.int(), approvedAt: timestamp}),
    ),
  })
  .meta({id: 'LastPrices'});
