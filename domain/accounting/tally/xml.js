import _ from 'lodash';
import {COUNTRY_NAMES, HOME_COUNTRY} from '../../countries.js';
import {STATE_NAMES} from '../../gst/states.js';
import {cleanText} from '../ledgerNames.js';

// Tally silently drops a plain `SGST`.
export const DUTY_HEADS = {cgst: 'CGST', sgst: 'SGST/UTGST', igst: 'IGST'};

const escapeText = text => _.escape(cleanText(String(text)));

/** Renders an element of text for each of `fields` that has a value. */
export const renderFields = fields =>
  _.map(fields, (value, tag) =>
    value ? `<${tag}>${escapeText(value)}</${tag}>` : '',
  ).join('');

/** `children` are rendered markup. */
export function renderElement(tag, children, attributes) {
  const attributeText = _.map(
    attributes,
    (value, name) => ` ${name}="${escapeText(value)}"`,
  ).join('');
  return `<${tag}${attributeText}>${children.join('')}</${tag}>`;
}

export const formatTallyDate = date => date.replace(/-/g, '');

/** Returns a party's details as Tally names them. */
export const toTallyParty = ({gstin, stateCode, country}) => ({
  gstin,
  registrationType: gstin ? 'Regular' : 'Unregistered/Consumer',
  state: STATE_NAMES[stateCode],
  country: COUNTRY_NAMES[country ?? HOME_COUNTRY],
});

/** `records` are rendered vouchers or ledgers. */
export function renderEnvelope({reportName, companyName, records}) {
  const messages = records.map(
    record =>
      `\r\n${renderElement('TALLYMESSAGE', [record], {'xmlns:UDF': 'TallyUDF'})}`,
  );
  const importData = renderElement('IMPORTDATA', [
    renderElement('REQUESTDESC', [
      renderFields({REPORTNAME: reportName}),
      renderElement('STATICVARIABLES', [
        renderFields({SVCURRENTCOMPANY: companyName}),
      ]),
    ]),
    renderElement('REQUESTDATA', messages),
  ]);
  return renderElement('ENVELOPE', [
    renderElement('HEADER', [renderFields({TALLYREQUEST: 'Import Data'})]),
    renderElement('BODY', [importData]),
  ]);
}
