import {z} from 'zod';
import {OPEN_OPPORTUNITY_STAGES} from '../rules/enums.js';
import {calendarDate, countedTotal, id} from './fields.js';

const month = z
  .string()
  .regex(
    /^(19|2\d)\d\d-(0[1-9]|1[0-2])$/,
    'must be YYYY-MM, from 1900-01 to 2999-12',
  );

export const dashboardQuery = z.object({month: month.optional()});

export const dashboardResponse = z
  .object({
    month,
    salesTotalFen: z.int().nullable(),
    salesCreditFen: z.int().nullable(),
    salesOrderCount: z.int().nullable(),
    previousSalesTotalFen: z.int().nullable().meta({
      description:
        'Sales of the month before; up to the same day while `month` is in progress.',
    }),
    salesTrend: z.array(z.object({month, totalFen: z.int()})).nullable(),
    overdueReceivablesFen: z.int().nullable(),
    receivables: countedTotal.nullable(),
    payables: countedTotal.nullable(),
    salesAwaitingApproval: countedTotal.nullable(),
    purchasesAwaitingApproval: countedTotal.nullable(),
    awaitingShipment: countedTotal.nullable(),
    awaitingReceipt: countedTotal.nullable(),
    expiringCertificateCount: z.int(),
    unverifiedCertificateCount: z.int().nullable(),
    lowStockCount: z.int().nullable(),
    stockAlerts: z
      .object({
        nearExpiryCount: z.int(),
        expiredCount: z.int(),
        heldCount: z.int(),
        quarantinedCount: z.int(),
      })
      .nullable(),
    opportunitiesByStage: z
      .array(countedTotal.extend({stage: z.enum(OPEN_OPPORTUNITY_STAGES)}))
      .nullable(),
    companyCertificates: z
      .object({
        hasLicence: z.boolean(),
        hasPermit: z.boolean(),
        permitsToRenew: z.array(
          z.object({id, number: z.string(), validTo: calendarDate}),
        ),
      })
      .nullable(),
    setup: z
      .object({
        hasPartner: z.boolean(),
        hasProduct: z.boolean(),
        hasCustomer: z.boolean(),
        hasOrder: z.boolean(),
      })
      .nullable(),
  })
  .meta({
    id: 'Dashboard',
    description:
      'Sales are those of `month`; the other figures are as of today. A figure is null if the role may not open its records.',
  });
