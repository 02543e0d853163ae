import {z} from 'zod';

export const MAX_QTY = 1_000_000;
export const MAX_AMOUNT_FEN = 1_000_000_000_000;
const MIN_DATE = '1900-01-01';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(value) {
  return !value.includes('\0') && value.isWellFormed();
}

// Schema builders are nouns, as in zod.
export const text = maxLength =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
export const requiredText = maxLength => text(maxLength).min(1);

export const id = z.guid().toLowerCase();
export const calendarDate = z.iso
  .date()
  .refine(value => value >= MIN_DATE, `must not be before ${MIN_DATE}`);
export const timestamp = z.iso.datetime();
/** An ISO 8601 time in a request, parsed to a Date. */
export const timestampInput = z.iso
  .datetime({offset: true})
  .refine(
    value => value >= MIN_DATE && value < '9999',
    'year must be 1900 to 9998',
  )
  .transform(value => new Date(value));

export const qty = z.int().min(1).max(MAX_QTY);
export const qtyOrZero = z.int().min(0).max(MAX_QTY);
export const amountFen = z.int().min(0).max(MAX_AMOUNT_FEN);
export const countedTotal = z.object({count: z.int(), amountFen: z.int()});

export const version = z.int().min(0);
export const reason = requiredText(500);
export const queryBoolean = z
  .enum(['true', 'false'])
  .transform(value => value === 'true');
