import _ from 'lodash';
import {sumTaxes, toPaise} from './ledgerModel.js';

const readItem = ({txval, camt = 0, samt = 0, iamt = 0}) =>
  _.mapValues({taxable: txval, cgst: camt, sgst: samt, igst: iamt}, toPaise);

const readDocuments = documents =>
  _.flatMap(documents, 'itms').map(item => readItem(item.itm_det));

/** Adds up the sections of GSTR-1 upload files, less their credit notes. */
export function sumReturnSections(uploads) {
  const listRows = path => uploads.flatMap(upload => _.get(upload, path, []));
  const invoices = _.flatMap([...listRows('b2b'), ...listRows('b2cl')], 'inv');
  const notes = [..._.flatMap(listRows('cdnr'), 'nt'), ...listRows('cdnur')];
  const supplies = [
    ...readDocuments(invoices),
    ..._.flatMap(_.flatMap(listRows('exp'), 'inv'), 'itms').map(readItem),
    ...listRows('b2cs').map(readItem),
    ...listRows('nil.inv').map(row => readItem({txval: row.nil_amt})),
  ];
  return sumTaxes(supplies, readDocuments(notes));
}

export function sumHsnSummaries(uploads) {
  const rows = uploads.flatMap(({hsn}) => _.values(hsn).flat());
  return sumTaxes(rows.map(readItem), []);
}
