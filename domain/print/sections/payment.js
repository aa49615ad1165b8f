import {isPositive} from '../../money.js';
import {hasPaymentDetails} from '../../paymentLinks.js';
import {
  createSpacer,
  indentBlock,
  layoutCard,
  layoutColumns,
} from '../layout/blocks.js';
import {layoutQrCode} from '../layout/qrCode.js';
import {layoutFacts, layoutText} from '../layout/text.js';
import {INSET, MAIN_WIDTH, TEXT} from '../theme.js';
import {buildUpiLink} from '../upiLink.js';

const QR_SIZE = 72;
const QR_MARGIN = 5;
const INNER_WIDTH = MAIN_WIDTH - 2 * INSET;

const isPayable = ({type, status, total}) =>
  type === 'invoice' && status !== 'cancelled' && isPositive(total);

const listPaymentFacts = seller => [
  ['Bank', seller.bankName],
  ['Name', seller.bankAccountName],
  ['Account', seller.bankAccountNumber],
  ['IFSC', seller.bankIfsc],
  ['UPI ID', seller.upiId],
];

function layoutUpiCode(pdf, {seller, amount, note}) {
  if (!seller.upiId || !note) {
    return [];
  }
  const link = buildUpiLink({
    upiId: seller.upiId,
    payeeName: seller.name,
    amount,
    note,
  });
  const [caption] = layoutText(pdf, 'Scan to pay', QR_SIZE, TEXT.caption);
  return [
    layoutQrCode(pdf, link, QR_SIZE),
    createSpacer(QR_MARGIN),
    indentBlock(caption, (QR_SIZE - caption.textWidth) / 2),
  ];
}

/** Lays out the bank details. With a `note`, it adds a UPI QR code for `amount`. */
export function layoutPaymentDetails(pdf, {seller, amount, note}) {
  if (!hasPaymentDetails(seller)) {
    return [];
  }
  const upiBlocks = layoutUpiCode(pdf, {seller, amount, note});
  const width = INNER_WIDTH - (upiBlocks.length > 0 ? QR_SIZE + QR_MARGIN : 0);
  const content = layoutColumns([
    {
      left: 0,
      blocks: [
        ...layoutText(pdf, 'How to pay', width, TEXT.strong),
        createSpacer(4),
        ...layoutFacts(pdf, listPaymentFacts(seller), width),
      ],
    },
    {left: INNER_WIDTH - QR_SIZE, blocks: upiBlocks},
  ]);
  return [layoutCard(pdf, content, {width: MAIN_WIDTH})];
}

/** A draft has no number, so it gets no QR code. */
export function layoutPayment(pdf, document) {
  const {seller, total, number} = document;
  return isPayable(document)
    ? layoutPaymentDetails(pdf, {seller, amount: total, note: number})
    : [];
}
