import {createTextField} from '@kaambahi/domain/schemas/fields';
import {removeInvisibleCharacters} from '@kaambahi/domain/text';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import {decodeJwt} from 'jose';
import _ from 'lodash';
import {z} from 'zod';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

// `{"` in Base64, with which every JWT starts.
const TOKEN_START = 'eyJ';
const WHOLE_TOKEN = /^[\w-]+\.[\w-]+\.[\w-]+$/;
// Twice the usual length. A longer one would not scan from the PDF.
const MAX_SIGNED_QR_LENGTH = 2000;
const CANCELLED_STATUS = /^(cnl|cancell?ed)$/i;
const ACK_NUMBER = /^\d{15}$/;
const SHORTENED_ACK_NUMBER = /^\d([.,]\d+)?e\+?14$/i;
const TIME_FORMATS = [
  'YYYY-MM-DD HH:mm:ss',
  'DD/MM/YYYY HH:mm:ss',
  'DD-MM-YYYY HH:mm:ss',
];
const TIME_LENGTH = TIME_FORMATS[0].length;

const textField = createTextField(64);

const qrDataSchema = z.object({
  SellerGstin: textField.toUpperCase(),
  BuyerGstin: textField.toUpperCase(),
  DocNo: textField.toUpperCase(),
  DocTyp: textField.toUpperCase(),
  DocDt: textField,
  TotInvVal: z.coerce.number(),
  Irn: textField.toLowerCase(),
  IrnDt: textField.nullish(),
});

/** Returns `{token, issuer, data}`, or null if it is damaged. The signature is not verified. */
function decodeToken(token) {
  if (!WHOLE_TOKEN.test(token)) {
    return null;
  }
  try {
    const {iss, data} = decodeJwt(token);
    return {token, issuer: _.isString(iss) ? iss : '', data: JSON.parse(data)};
  } catch {
    return null;
  }
}

/** Returns the instant of a time in India, or null. */
function parseIndiaTime(text) {
  const time =
    text?.length === TIME_LENGTH &&
    TIME_FORMATS.map(format => dayjs.utc(text, format, true)).find(parsed =>
      parsed.isValid(),
    );
  return time
    ? new Date(`${time.format('YYYY-MM-DDTHH:mm:ss')}+05:30`).toISOString()
    : null;
}

// A spreadsheet may group the digits, add decimals, or quote them to keep them as text.
const findAckNumber = cells =>
  cells
    .map(cell => cell.replace(/[.,]00?$/, '').replace(/[\s,.'’="]/g, ''))
    .find(digits => ACK_NUMBER.test(digits)) ?? null;

const isSignedQr = ({token, data}) =>
  token.length <= MAX_SIGNED_QR_LENGTH && qrDataSchema.safeParse(data).success;

/**
 * Reads the result in a row of text cells. Returns null for a row without one,
 * and `{signedQr: null}` if its signed QR code is damaged.
 */
export function parseResultRow(row) {
  const cells = row.map(cell => removeInvisibleCharacters(cell).trim());
  const tokens = cells
    .filter(cell => cell.startsWith(TOKEN_START))
    .map(cell => decodeToken(cell.replace(/\s/g, '')));
  if (tokens.length === 0) {
    return null;
  }
  const qr = _.compact(tokens).find(isSignedQr);
  if (!qr) {
    return {signedQr: null};
  }
  const data = qrDataSchema.parse(qr.data);
  return {
    signedQr: qr.token,
    data,
    isSandbox: /sandbox/i.test(qr.issuer),
    isCancelled: cells.some(cell => CANCELLED_STATUS.test(cell)),
    ackNumber: findAckNumber(cells),
    shortenedAckNumber: cells.find(cell => SHORTENED_ACK_NUMBER.test(cell)),
    acknowledgedAt:
      [data.IrnDt, ...cells].map(parseIndiaTime).find(Boolean) ?? null,
  };
}
