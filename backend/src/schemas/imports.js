import {z} from 'zod';
import {CHECK_STATUSES, REQUIREMENTS} from '../rules/compliance.js';
import {actionBody} from './common.js';
import {id, queryBoolean} from './fields.js';

const IMPORT_RESOURCES = [
  'products',
  'customers',
  'partners',
  'opening-stock',
  'opening-balances',
];

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.issues.push({code: 'custom', message: 'must be JSON', input: text});
    return z.NEVER;
  }
}

export const importBody = actionBody.extend({
  columnMapping: z
    .string()
    .transform(parseJson)
    .pipe(z.record(z.string(), z.string().nullable()))
    .optional()
    .meta({
      description:
        'JSON: {columnName: field}. null ignores a column. Other columns are recognized by their headers.',
    }),
  encoding: z
    .enum(['utf-8', 'gb18030', 'gbk'])
    .default('utf-8')
    .meta({description: 'Of a CSV file without a byte order mark.'}),
});

export const importQuery = z.object({dryRun: queryBoolean.optional()});

export const templateParams = z.object({resource: z.enum(IMPORT_RESOURCES)});

const textByLanguage = z.object({en: z.string(), 'zh-CN': z.string()});

const rowProblem = z
  .object({
    rowNumber: z.int(),
    columnName: z
      .string()
      .meta({description: 'Empty if the file has no column for `field`.'}),
    field: z.string().nullable(),
    code: z.string(),
    cellText: z.string(),
    otherRowNumber: z.int().optional(),
  })
  .meta({id: 'ImportProblem'});

export const importResponse = z
  .object({
    isImported: z
      .boolean()
      .meta({description: 'false for a dry run, and with any error.'}),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errorCount: z.int(),
    warningCount: z.int(),
    blockedCount: z.int(),
    errors: z.array(rowProblem),
    warnings: z.array(rowProblem),
    changes: z.array(
      z.object({
        rowNumber: z.int(),
        action: z.enum(['create', 'update']),
        name: z.string(),
        amountFen: z.int().optional(),
        fields: z.array(z.string()),
      }),
    ),
    blockedRecords: z
      .array(
        z.object({
          rowNumber: z.int(),
          recordType: z.enum(['product', 'customer', 'partner']),
          id: id.meta({description: 'Exists once `isImported`.'}),
          name: z.string(),
          reasons: z.array(
            z.object({
              requirement: z.enum(REQUIREMENTS),
              status: z.enum(CHECK_STATUSES),
            }),
          ),
        }),
      )
      .meta({description: 'The records that cannot trade yet.'}),
    sheetName: z.string().nullable(),
    skippedRowNumbers: z
      .array(z.int())
      .meta({description: 'Totals, footnotes and repeated headers.'}),
    columns: z.array(
      z.object({
        columnName: z.string(),
        field: z.string().nullable(),
        sampleText: z.string(),
      }),
    ),
    fields: z.array(
      z.object({
        field: z.string(),
        labels: textByLanguage,
        hints: textByLanguage.optional(),
        isRequired: z.boolean(),
      }),
    ),
  })
  .meta({id: 'ImportResult'});
