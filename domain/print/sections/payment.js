import {paysByRemittance} from '../../clients.js';
import {isDraft} from '../../documents/status.js';
import {isPositive} from '../../money.js';
import {hasPaymentDetails} from '../../paymentLinks.js';
import {getUpiOptions} from '../../upi.js';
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

const listPaymentFacts = (seller, buyer) => [
  ['Bank', seller.bankName],
  ['Name', seller.bankAccountName],
  ['Account', seller.bankAccountNumber],
  ['IFSC', seller.bankIfsc],
  paysByRemittance(buyer)
    ? ['SWIFT', seller.bankSwift]
    : ['UPI ID', seller.upiId],
];

function layoutForeignDetails(pdf, {seller, buyer}) {
  return paysByRemittance(buyer) && seller.foreignPaymentDetails
    ? [
        createSpacer(4),
        ...layoutText(pdf, seller.foreignPaymentDetails, INNER_WIDTH),
      ]
    : [];
}

function layoutUpiCode(pdf, {seller, buyer, amount, note}) {
  if (!note || !getUpiOptions({seller, buyer, amount}).hasQrCode) {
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

/** Lays out how `buyer` can pay `seller`. With a `note`, it adds a QR code if UPI can pay `amount`. */
export function layoutPaymentDetails(pdf, payment) {
  const {seller, buyer} = payment;
  if (!hasPaymentDetails(seller, buyer)) {
    return [];
  }
  const upiBlocks = layoutUpiCode(pdf, payment);
  const width = INNER_WIDTH - (upiBlocks.length > 0 ? QR_SIZE + QR_MARGIN : 0);
  const content = layoutColumns([
    {
      left: 0,
      blocks: [
        ...layoutText(pdf, 'How to pay', width, TEXT.strong),
        createSpacer(4),
        ...layoutFacts(pdf, listPaymentFacts(seller, buyer), width),
        ...layoutForeignDetails(pdf, payment),
      ],
    },
    {left: INNER_WIDTH - QR_SIZE, blocks: upiBlocks},
  ]);
  return [layoutCard(pdf, content, {width: MAIN_WIDTH})];
}

/** A draft has no number, so it gets no QR code. */
export function layoutPayment(pdf, document) {
  const {type, seller, buyer, number} = document;
  const amount = isDraft(document) ? document.total : document.balance;
  return type === 'invoice' && isPositive(amount)
    ? layoutPaymentDetails(pdf, {seller, buyer, amount, note: number})
    : [];
}
