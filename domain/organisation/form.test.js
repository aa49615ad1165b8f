import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {organisationSchema} from '../schemas/organisation.js';
import {
  NUMBER_SERIES,
  getNumberingFormSchema,
  previewNextNumber,
  toOrganisationChanges,
  toOrganisationFields,
  toOrganisationFormValues,
  toSequenceConfirmation,
} from './form.js';

const [INVOICE_SERIES] = NUMBER_SERIES;
const ORGANISATION = {
  ...organisationSchema.parse({
    name: 'Tarang',
    stateCode: '29',
    address: '1 MG Road',
    phone: '98765 43210',
  }),
  nextInvoiceSeq: {'26-27': 8},
  nextQuoteSeq: {},
};
const numberingFormSchema = getNumberingFormSchema(ORGANISATION);
const VALUES = toOrganisationFormValues(
  toOrganisationFields(ORGANISATION, '2027-01-07'),
);

const previewInvoiceNumber = edits =>
  previewNextNumber({...VALUES, ...edits}, INVOICE_SERIES);

const getChanges = (schema, edits) =>
  toOrganisationChanges(ORGANISATION, schema.parse({...VALUES, ...edits}));

describe('the organisation form', () => {
  it('groups the digits of the phone number', () =>
    assert.equal(VALUES.phone, '+91\u00A098765\u00A043210'));

  it('continues the count under a new prefix', () =>
    assert.equal(previewInvoiceNumber({invoicePrefix: 'td'}), 'TD/26-27/0008'));

  it('previews a January start with the calendar year', () =>
    assert.equal(previewInvoiceNumber({fyStartMonth: 1}), 'INV/2027/0008'));

  it('previews nothing for an invalid sequence', () =>
    assert.equal(previewInvoiceNumber({invoiceSequence: '0'}), null));

  it('sends nothing when nothing was edited', () =>
    assert.deepEqual(getChanges(numberingFormSchema, {}), {}));

  it('sends only the edited field', () =>
    assert.deepEqual(getChanges(organisationSchema, {termsDays: '15'}), {
      termsDays: 15,
    }));

  it('sends an opening number under its financial year', () =>
    assert.deepEqual(getChanges(numberingFormSchema, {quoteSequence: '42'}), {
      nextQuoteSeq: {'26-27': 42},
    }));

  it('confirms a first invoice number that was left at 1', () =>
    assert.deepEqual(
      toSequenceConfirmation(
        {nextInvoiceSeq: {}},
        {...VALUES, invoiceSequence: 1},
      ),
      {nextInvoiceSeq: {'26-27': 1}},
    ));

  it('confirms nothing once the year has a sequence', () =>
    assert.equal(
      toSequenceConfirmation(ORGANISATION, {...VALUES, invoiceSequence: 1}),
      null,
    ));

  it('accepts a stored account number that is no longer valid', () => {
    const stored = {bankAccountNumber: 'abcdefg', bankIfsc: 'HDFC0001234'};

    assert.ok(
      getNumberingFormSchema(stored).safeParse({...VALUES, ...stored}).success,
    );
  });

  it('rejects a number of 17 characters at its prefix', () => {
    const {error} = numberingFormSchema.safeParse({
      ...VALUES,
      invoicePrefix: 'TARAN',
      invoiceSequence: '10000',
    });

    assert.deepEqual(error.issues[0].path, ['invoicePrefix']);
  });
});
