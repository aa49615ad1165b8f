import _ from 'lodash';
import {z} from 'zod';
import {addDays} from '../calendar.js';
import {isZero} from '../money.js';
import {documentSchema} from '../schemas/documents.js';
import {allowBlank} from '../schemas/fields.js';
import {percentField} from '../schemas/numberFields.js';
import {pickChanges} from '../schemas/parsing.js';
import {toFormLine} from './formLines.js';
import {calculateFormDiscount} from './formTotals.js';

export const DISCOUNT_UNITS = ['rupees', 'percent'];

/** Parses the editor's values into a document's fields, with the discount in rupees. */
export const documentFormSchema = z
  .discriminatedUnion('discountUnit', [
    z.looseObject({discountUnit: z.literal('rupees')}),
    z.looseObject({
      discountUnit: z.literal('percent'),
      discount: allowBlank(percentField),
    }),
  ])
  .transform(values =>
    values.discountUnit === 'percent'
      ? {...values, discount: calculateFormDiscount(values)}
      : values,
  )
  .pipe(documentSchema);

export const getDefaultDueDate = (organisation, {type, date}) =>
  type === 'invoice' ? addDays(date, organisation.termsDays) : null;

export const buildNewFormValues = ({type, organisation, client, today}) => ({
  type,
  clientId: client?.id ?? null,
  placeOfSupply: client?.stateCode ?? null,
  date: today,
  dueDate: getDefaultDueDate(organisation, {type, date: today}),
  lines: [],
  discount: '',
  discountUnit: 'rupees',
  terms: organisation.defaultTerms ?? '',
});

/** Returns the fields of a saved draft that the editor can change. */
export const pickEditableFields = draft =>
  documentSchema.parse(_.omit(draft, 'id'));

export const toFormValues = draft => ({
  ...pickEditableFields(draft),
  lines: draft.lines.map(toFormLine),
  discount: isZero(draft.discount) ? '' : draft.discount,
  discountUnit: 'rupees',
  terms: draft.terms ?? '',
});

export function pickDraftChanges(savedFields, fields) {
  const changes = _.omit(pickChanges(savedFields, fields), 'type');
  // Given clientId alone, the server would derive a new placeOfSupply.
  return changes.clientId
    ? {...changes, placeOfSupply: fields.placeOfSupply}
    : changes;
}
