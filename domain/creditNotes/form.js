import _ from 'lodash';
import {z} from 'zod';
import {isPositive} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {dateField, reasonField} from '../schemas/fields.js';
import {positiveAmountField, quantityField} from '../schemas/numberFields.js';
import {toPlainLine} from '../timeBilling/timeLines.js';
import {listRemainingLines, pickLineFields} from './remainingLines.js';
import {calculateCreditRupeeAmounts} from './rupeeAmounts.js';
import {calculateCreditTotals} from './totals.js';

export const CREDIT_SCOPES = ['whole', 'part'];

const formLineSchema = z.discriminatedUnion('isSelected', [
  z.object({isSelected: z.literal(false)}),
  z.looseObject({
    isSelected: z.literal(true),
    qty: quantityField,
    unitPrice: positiveAmountField,
  }),
]);

const chargesSchema = z
  .discriminatedUnion('scope', [
    z.object({scope: z.literal('whole')}),
    z.object({
      scope: z.literal('part'),
      lines: z
        .array(formLineSchema)
        .refine(
          lines => _.some(lines, 'isSelected'),
          'Tick at least one line to credit.',
        ),
    }),
  ])
  .transform(({lines}) =>
    lines
      ? {lines: _.filter(lines, 'isSelected').map(pickLineFields)}
      : {whole: true},
  );

/** Parses the form's values into the fields of creditNoteSchema. */
export const creditNoteFormSchema = chargesSchema.and(
  z.object({date: dateField, reason: reasonField}),
);

export function buildCreditFormValues(invoice, notes, today) {
  const lines = listRemainingLines(invoice, notes).filter(line =>
    isPositive(line.taxable),
  );
  return {
    scope: 'whole',
    date: today,
    reason: '',
    lines: lines.map(line => ({
      ...toPlainLine(line),
      isSelected: lines.length === 1,
    })),
  };
}

/** Returns `{totals}`, `{refusal}` if they do not fit the invoice, or `{}` while `values` are incomplete. */
export function previewCreditNote(invoice, notes, values) {
  const fields = chargesSchema.safeParse(values).data;
  if (!fields) {
    return {};
  }
  try {
    const totals = calculateCreditTotals(invoice, notes, fields);
    return {
      totals: {
        ...totals,
        ...calculateCreditRupeeAmounts(invoice, notes, totals),
      },
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: error};
    }
    throw error;
  }
}
