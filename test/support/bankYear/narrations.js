import _ from 'lodash';

const BANKS = [
  {code: 'HDFC', name: 'HDFC BANK'},
  {code: 'ICIC', name: 'ICICI BANK LIMITED'},
  {code: 'SBIN', name: 'STATE BANK OF INDIA'},
  {code: 'UTIB', name: 'AXIS BANK'},
  {code: 'KKBK', name: 'Kotak Mahindra Bank'},
];
const NAME_LIMITS = [8, 10, 12, 15, 20, 35, 35];
const EMPTY_NOTES = [
  '',
  '',
  'PAYMENT',
  'VENDOR PMT',
  'PROF FEES',
  'URGENT',
  'Website work',
  'Payment from Ph',
];

// Each is a share of the deposits, and a function that returns `[narration, reference?]`.
const FORMATS = [
  [
    5,
    ({bank, name, note, utr}) => [
      `NEFT CR-${bank.code}0001234-${name}-TARANG STUDIO-${utr} ${note}`,
    ],
  ],
  [
    4,
    ({bank, name, note, utr}) => [`NEFT/${utr}/${name}/${bank.name}/${note}`],
  ],
  // The account in this reference is the bank's own, the same for every payer.
  [
    3,
    ({bank, name, note, utr}) => [
      `BY TRANSFER-NEFT*${bank.code}0000240*${utr}*${name}*${note}--`,
      'TRANSFER FROM 3199410044308',
    ],
  ],
  [
    2,
    ({name, account}) => [
      'BY TRANSFER-INB Payment towards Invoice/Bill--',
      `CT00ABCDE1 TRANSFER FROM ${account} ${name} /`,
    ],
  ],
  [
    3,
    ({bank, name, note, utr}) => [
      `MMT/IMPS/${utr}/${note}/${name.replaceAll(' ', '')}/${bank.name.slice(0, 15)}`,
    ],
  ],
  [
    1,
    ({bank, name, note, utr, upiId}) => [
      `UPI-${name}-${upiId.toUpperCase()}-${bank.code}0000077-${utr}-${note}`,
    ],
  ],
  [
    2,
    ({bank, note, utr, upiId}) => [
      `UPI/${utr}/${note || 'UPI'}/${upiId.slice(0, 15)}/${bank.name.slice(0, 15)}/AXI${utr}f9`,
    ],
  ],
  [
    1,
    ({name, note, utr}) => [
      `UPI/${name}/${utr}/${note}`,
      `UPI-7${utr.slice(1)}`,
    ],
  ],
  [
    1,
    ({bank, name, utr, upiId}) => [
      `UPI/CR/${utr}/${name.slice(0, 8)}/${bank.code}/${upiId}/`,
    ],
  ],
  [2, ({utr}) => [`CHQ DEP - MICR CLG - ${utr.slice(-6)}`]],
].flatMap(([share, buildTexts]) => _.times(share, () => buildTexts));

export const generateUtr = ({pickItem}) =>
  `6${_.times(11, () => pickItem(_.range(10))).join('')}`;

/** Half of the UPI IDs spell the payer's name, and half are phone numbers. */
export function generatePayer(name, random) {
  const {nextBoolean, pickItem} = random;
  const digits = generateUtr(random);
  const upiUser = nextBoolean(0.5)
    ? name.toLowerCase().split(' ').slice(0, 2).join('')
    : `9${digits.slice(3)}`;
  return {
    name,
    bank: pickItem(BANKS),
    account: `3${digits.slice(2)}`,
    upiId: `${upiUser}@${pickItem(['ybl', 'okaxis', 'okhdfcbank'])}`,
  };
}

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

/**
 * Returns `{narration, reference}`. It misspells one name in six, cuts most short, and
 * quotes invoice numbers one time in five.
 */
export function generateBankTexts({payer, invoices, utr}, random) {
  const {nextBoolean, pickItem} = random;
  const fullName = payer.name.toUpperCase();
  const name = nextBoolean(1 / 6) ? misspellName(fullName, random) : fullName;
  const hasNumbers = invoices.length > 0 && nextBoolean(0.2);
  const [narration, reference = null] = pickItem(FORMATS)({
    ...payer,
    name: name.slice(0, pickItem(NAME_LIMITS)),
    note: hasNumbers ? formatNumbers(invoices, random) : pickItem(EMPTY_NOTES),
    utr,
  });
  return {narration, reference};
}
