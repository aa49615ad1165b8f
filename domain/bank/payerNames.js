import _ from 'lodash';

const toWordSet = text => new Set(text.split(/\s+/));

const CHANNEL_WORDS = toWordSet(
  'BY CR CREDIT DEP FROM IN INB INF INW INWARD IW NEFT NO RECD RTGS TFR TRANSFER UTR',
);
const BANK_CODE =
  /^(BARB|BKID|CBIN|CITI|CNRB|FDRL|HDFC|HSBC|IBKL|ICIC|IDFB|IDIB|INDB|IOBA|KKBK|PUNB|RATN|SBIN|SCBL|UBIN|UTIB|YESB|[A-Z]{4}0\w{6})$/;
// Banks cut each other's names short too.
const BANK_NAME =
  /\bBANK(LTD)?\b|^(AXIS|BANDHAN|CANARA|CENTRAL|CITI|FEDERAL|HDFC|HSBC|ICICI|IDBI|IDFC( FIRST)?|INDIAN( OVERSEAS?)?|INDUSIND|KARUR VYSYA|KOTAK( MAHI\w*)?|PUNJAB NAT\w*|RBL|SBI|SOUTH INDIAN|STANDARD CHAR\w*|STATE|UNION|YES)( ?B(AN?K?)?)?$|^(STATE)?BANKO/;
const GATEWAY =
  /RAZORPAY|CASHFREE|PAYU\b|PAYPAL|PAYONEER|PHONEPE|BILLDESK|INSTAMOJO|STRIPE\b|GOOG|PAYOUT|ONE97|NODAL|ESCROW|EASEBUZZ|INFIBEAM|CCAVENUE|BHARATPE|RESILIENT INNOV|SKYDO\b|PINE LABS/;
const REMARK_WORD =
  /\b(ADVANCE|BALANCE|BILLS?|CHARGES|DUES|FEES?|FOR|FROM|INV(OICES?)?|PAY(M\w*)?|PAYTM|PMT|RECEIVED|RETURN(ED)?|REMARKS?|REMITTANCE|RENT|RETAINER|SALARY|SENT|TO|TOWARDS|TRANSFER|TRF|WORK)\b/;
const STOCK_WORDS = toWordSet(
  `ACCOUNT ACH ATTN BRANCH BULK CASH CHEQUE CHQ CLEARING CLG CMS CREDIT CTS CURRENT CUSTOMER DEPOSIT
   FUND FUNDS IMPS LIMITED LTD MICR MOBILE NEFT NONE NULL ONLINE OTHER OTHERS PART PRIVATE PVT REMITTER
   RTGS SAVINGS SELF SENDER UNKNOWN UPI URGENT VENDOR`,
);
const MIN_NAME_LENGTH = 4;

// ICICI omits an empty field, so a single one may be either.
const NAME_OR_REMARK_FIELD =
  /\bMMT\/IMPS\/\d+\/(?:([^/]*)\/(?=[A-Z]{4}0|.*\bBANK))?/;

// Each captures the field in which some bank writes the payer's name.
const NAME_FIELDS = [
  /\bMMT\/IMPS\/\d+\/[^/]*\/([^/]*)\/./,
  NAME_OR_REMARK_FIELD,
  /\bINFT\/\w+\/[^/]*\/([^/]*)/,
  /\b(?:UPI|IMPS)\/(?:P2[AMP]|CR)\/\d+\/([^/]*)/,
  /\b(?:UPI|UPIAB)\/\d+\/CR\/([^/]*)/,
  /\bUPI\/([^/]*)\/(?:\d{12}|[^/]*@)/,
  /\bUPI-([^-]*)-[^ ]*@/,
  /\bIMPS[-/]\d+[-/]([^-/]*)[-/]/,
  /\bACH(?: C-|\/|-CR-)([^-/]*)/,
  /^CLG\/([^/]*)\/\d/,
  /^(?:BY )?(?:TRANSFER|TRF) FROM ([^-/]*)/,
];

export const isBankName = field => BANK_NAME.test(field.trim());

export const isGateway = text => GATEWAY.test(text);

/** In a NEFT or RTGS narration, the name is the first thing that is neither the channel nor a code. */
function findRemitterField(narration) {
  const [, details = ''] = /\b(?:NEFT|RTGS)(.*)/.exec(narration) ?? [];
  const isCode = word => /\d/.test(word) || BANK_CODE.test(word);
  const fields = details.replace(/^[\W_]+/, '').split(/[-/*:]/);
  for (const field of fields) {
    const words = _.compact(field.split(' '));
    const rest = _.dropWhile(
      words,
      word => isCode(word) || CHANNEL_WORDS.has(word),
    );
    // What follows an empty name is the payee or a remark.
    if (words.length === 0 || rest.length > 0) {
      return _.takeWhile(rest, word => !isCode(word)).join(' ');
    }
  }
  return '';
}

const findNamePattern = narration =>
  NAME_FIELDS.find(pattern => pattern.test(narration));

/** Returns the text in the name field of an upper-case `narration`. It is empty for an unknown shape. */
export function findNameField(narration) {
  const pattern = findNamePattern(narration);
  return pattern
    ? (pattern.exec(narration)[1] ?? '').trim()
    : findRemitterField(narration);
}

/** True if the shape of an upper-case `narration` cannot tell its name field from a remark, as in `NEFT-<UTR>-<text>`. */
export function mayHoldRemark(narration) {
  const pattern = findNamePattern(narration);
  const namesBank =
    narration.split(/[-/*:]/).some(isBankName) ||
    narration.split(/\W+/).some(word => BANK_CODE.test(word));
  return pattern ? pattern === NAME_OR_REMARK_FIELD : !namesBank;
}

/** False for a remark, a bank, a payment gateway or a stock phrase, which many payers share. */
export function isPayerName(field) {
  const words = field.match(/[\p{L}\p{M}]+/gu) ?? [];
  return (
    words.join('').length >= MIN_NAME_LENGTH &&
    !/\d{3}|@|XXX/.test(field) &&
    !REMARK_WORD.test(field) &&
    !words.every(word => STOCK_WORDS.has(word)) &&
    !isBankName(field) &&
    !BANK_CODE.test(field) &&
    !isGateway(field)
  );
}
