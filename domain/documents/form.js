import _ from 'lodash';
import {z} from 'zod';
import {addDays} from '../calendar.js';
import {getTermsDays} from '../clients.js';
import {isZero} from '../money.js';
import {documentSchema, lineSchema} from '../schemas/documents.js';
import {allowBlank} from '../schemas/fields.js';
import {percentField} from '../schemas/numberFields.js';
import {toFormLine} from './formLines.js';
import {calculateFormDiscount} from './formTotals.js';

const DEFAULT_VALIDITY_DAYS = 30;
const EDITABLE_FIELDS = _.without(
  Object.keys(documentSchema.shape),
  'id',
  'discountPercent',
);

export const DISCOUNT_UNITS = ['rupees', 'percent'];

/** Parses the editor's values into the fields of `schema`. A percentage also gives its amount. */
export const createChargesFormSchema = schema =>
  z
    .discriminatedUnion('discountUnit', [
      z.looseObject({discountUnit: z.literal('rupees')}),
      z.looseObject({
        discountUnit: z.literal('percent'),
        discount: allowBlank(percentField),
      }),
    ])
    .transform(values =>
      values.discountUnit === 'percent'
        ? {
            ...values,
            discount: calculateFormDiscount(values),
            discountPercent: values.discount,
          }
        : values,
    )
    .pipe(schema);

export const documentFormSchema = createChargesFormSchema(documentSchema);

/** `parties` is `{organisation, client?}`. */
export const getDefaultDeadlines = (parties, {type, date}) => ({
  dueDate: type === 'invoice' ? addDays(date, getTermsDays(parties)) : null,
  validUntil: type === 'quote' ? addDays(date, DEFAULT_VALIDITY_DAYS) : null,
});

export const buildNewFormValues = ({
  type,
  organisation,
  client,
  projectId = null,
  poNumber,
  today,
}) => ({
  type,
  clientId: client?.id ?? null,
  projectId,
  placeOfSupply: client?.stateCode ?? null,
  taxOption: null,
  exchangeRate: null,
  date: today,
  ...getDefaultDeadlines({organisation, client}, {type, date: today}),
  poNumber: poNumber ?? '',
  title: '',
  stages: [],
  introHtml: null,
  lines: [],
  discount: '',
  discountUnit: 'rupees',
  terms: organisation.defaultTerms ?? '',
});

// A draft that was stored before the limit on its text must still open.
const storedDraftSchema = z.object({
  ...documentSchema.shape,
  lines: z.array(lineSchema),
});

/** Returns the fields of a saved draft that the editor can change. */
export const pickEditableFields = draft =>
  storedDraftSchema.parse(_.omit(draft, 'id'));

export const toChargeValues = ({lines, discount, discountPercent, terms}) => ({
  lines: lines.map(toFormLine),
  discount: discountPercent ?? (isZero(discount) ? '' : discount),
  discountUnit: discountPercent ? 'percent' : 'rupees',
  terms: terms ?? '',
});

export const toFormValues = draft => ({
  ..._.pick(draft, EDITABLE_FIELDS),
  ...toChargeValues(draft),
  poNumber: draft.poNumber ?? '',
  title: draft.title ?? '',
});

const SUPPLY_FIELDS = ['placeOfSupply', 'taxOption', 'exchangeRate'];

/** Returns `fields` with the supply that the editor shows, which replaces any choice that does not suit the client. */
export const applyShownSupply = (fields, totals) => ({
  ...fields,
  ..._.pick(totals, SUPPLY_FIELDS),
});

/** Given `clientId` alone, the server would reset the supply, and question the prices. */
export const addClientDependents = (changes, fields) =>
  changes.clientId
    ? {..._.pick(fields, [...SUPPLY_FIELDS, 'lines']), ...changes}
    : changes;
