import _ from 'lodash';

const BANKS = [
  {code: 'HDFC', name: 'HDFC BANK'},
  {code: 'ICIC', name: 'ICICI BANK LIMITED'},
  {code: 'SBIN', name: 'STATE BANK OF INDIA'},
  {code: 'UTIB', name: 'AXIS BANK'},
];
const NAME_LIMITS = [8, 10, 12, 15, 20, 35, 35];
const EMPTY_NOTES = ['', '', 'PAYMENT', 'VENDOR PMT', 'PROF FEES', 'URGENT'];

const FORMATS = [
  ({bank, name, note, utr}) =>
    `NEFT CR-${bank.code}0001234-${name}-TARANG STUDIO-${utr} ${note}`,
  ({bank, name, note, utr}) => `NEFT/${utr}/${name}/${bank.name}/${note}`,
  ({bank, name, note, utr}) =>
    `BY TRANSFER-NEFT*${bank.code}0000240*${utr}*${name}*${note}--`,
  ({bank, name, note, utr}) =>
    `MMT/IMPS/${utr}/${note}/${name.replaceAll(' ', '')}/${bank.name}`,
  ({bank, name, note, utr}) =>
    `UPI-${name}-9845012345@YBL-${bank.code}0000077-${utr}-${note}`,
  ({utr}) => `CHQ DEP - MICR CLG - ${utr.slice(-6)}`,
];
// One deposit in twelve is a cheque, whose narration names nobody.
const FORMAT_INDEXES = [0, 0, 0, 1, 1, 1, 2, 2, 3, 3, 4, 5];

export const generateUtr = ({pickItem}) =>
  `6${_.times(11, () => pickItem(_.range(10))).join('')}`;

function misspellName(name, {pickItem}) {
  const index = pickItem(_.range(name.length - 1));
  const [first, second] = name.slice(index);
  const replacement = pickItem([
    second,
    `${second}${first}`,
    `${first}${first}${second}`,
    `E${second}`,
  ]);
  return name.slice(0, index) + replacement + name.slice(index + 2);
}

function formatNumbers(invoices, {pickItem}) {
  const numbers = _.map(invoices, 'number');
  return pickItem([
    numbers.join(' '),
    numbers.map(number => number.replace(/\W/g, '')).join(' '),
    `BILL NO ${numbers.map(number => Number(number.slice(-4))).join(' ')}`,
  ]).slice(0, 30);
}

/** Misspells one name in six, cuts most short, and quotes invoice numbers one time in five. */
export function generateNarration({payerName, invoices, utr}, random) {
  const {nextBoolean, pickItem} = random;
  const fullName = payerName.toUpperCase();
  const name = nextBoolean(1 / 6) ? misspellName(fullName, random) : fullName;
  const hasNumbers = invoices.length > 0 && nextBoolean(0.2);
  return FORMATS[pickItem(FORMAT_INDEXES)]({
    bank: pickItem(BANKS),
    name: name.slice(0, pickItem(NAME_LIMITS)),
    note: hasNumbers ? formatNumbers(invoices, random) : pickItem(EMPTY_NOTES),
    utr,
  });
}
