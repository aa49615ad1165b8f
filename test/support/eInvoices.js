import {createHash} from 'node:crypto';
import {buildUpload} from './apiClient.js';
import {createClient, createInvoice} from './billing.js';
import {KARNATAKA_GSTIN} from './gstReturns.js';
import {TODAY} from './server.js';

export const E_INVOICE_SETTINGS = {
  city: 'Bengaluru',
  pinCode: '560001',
  eInvoiceFrom: '2026-12-01',
};

export const BUSINESS_CLIENT = {
  name: 'Teak Foods Pvt Ltd',
  gstin: KARNATAKA_GSTIN,
  billingAddress: '12 Sayyaji Rao Road',
  city: 'Mysuru',
  pinCode: '570001',
};

export const ACK_NUMBER = '112710000011474';

const RSA_SIGNATURE_BYTE_COUNT = 256;

const SHEET_HEADER = [
  'Sl. No',
  'IRN',
  'Ack No',
  'Ack Date',
  'Doc No',
  'Doc Typ',
  'Doc Date',
  'Inv Value.',
  'Recipient GSTIN',
  'Status',
  'Signed QR Code',
];

const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Has the size and the shape of NIC's token, but a made-up signature. */
const buildToken = (data, issuer) =>
  [
    encodeJson({
      alg: 'RS256',
      kid: 'A'.repeat(40),
      typ: 'JWT',
      x5t: 'a'.repeat(27),
    }),
    encodeJson({data: JSON.stringify(data), iss: issuer}),
    Buffer.alloc(RSA_SIGNATURE_BYTE_COUNT, data.Irn).toString('base64url'),
  ].join('.');

/** Stands in for the portal: returns its result for an `entry` of the upload, dated in 2026-27. */
export function buildResult(
  entry,
  {issuer = 'NIC', status = 'ACT', ...dataChanges} = {},
) {
  const {SellerDtls, BuyerDtls, DocDtls, ValDtls, ItemList} = entry;
  const data = {
    SellerGstin: SellerDtls.Gstin,
    BuyerGstin: BuyerDtls.Gstin,
    DocNo: DocDtls.No,
    DocTyp: DocDtls.Typ,
    DocDt: DocDtls.Dt,
    TotInvVal: ValDtls.TotInvVal,
    ItemCnt: ItemList.length,
    MainHsnCode: ItemList[0].HsnCd,
    Irn: createHash('sha256')
      .update(`${SellerDtls.Gstin}2026-27${DocDtls.Typ}${DocDtls.No}`)
      .digest('hex'),
    // START_TIME, in India.
    IrnDt: `${TODAY} 12:00:00`,
    ...dataChanges,
  };
  return {
    AckNo: Number(ACK_NUMBER),
    AckDt: `${TODAY} 12:00:00`,
    Irn: data.Irn,
    SignedInvoice: buildToken({...entry, Irn: data.Irn}, issuer),
    SignedQRCode: buildToken(data, issuer),
    Status: status,
    EwbNo: null,
  };
}

/** Returns the rows of the portal's result sheet. */
export const buildResultRows = (entries, options) => [
  SHEET_HEADER,
  ...entries.map((entry, index) => {
    const {Irn, AckNo, AckDt, Status, SignedQRCode} = buildResult(
      entry,
      options,
    );
    const {No, Typ, Dt} = entry.DocDtls;
    const {TotInvVal} = entry.ValDtls;
    return [
      index + 1,
      Irn,
      AckNo,
      AckDt,
      No,
      Typ,
      Dt,
      TotInvVal,
      entry.BuyerDtls.Gstin,
      Status,
      SignedQRCode,
    ];
  }),
];

export const createBusinessInvoice = async (api, fields, clientFields) =>
  createInvoice(api, {
    clientId: (await createClient(api, {...BUSINESS_CLIENT, ...clientFields}))
      .id,
    ...fields,
  });

export const fetchUpload = api => api.get('/gst/e-invoices');

export const sendResultFile = (api, bytes) =>
  api.post('/gst/e-invoices/results', buildUpload(bytes, 'result'));

/** Takes every pending document through the portal, and returns the import's report. */
export async function registerPending(api, options) {
  const entries = await fetchUpload(api);
  return sendResultFile(
    api,
    JSON.stringify(entries.map(entry => buildResult(entry, options))),
  );
}
