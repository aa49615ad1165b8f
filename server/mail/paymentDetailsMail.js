import {formatInstant} from '@kaambahi/domain/dateFormats';
import {composeMail} from './layout.js';

const FIELD_LABELS = {
  upiId: 'UPI ID',
  bankName: 'Bank name',
  bankAccountName: 'Account holder',
  bankAccountNumber: 'Account number',
  bankIfsc: 'IFSC',
  bankSwift: 'SWIFT code',
  foreignPaymentDetails: 'Other ways to pay from abroad',
};

const formatChange = ({field, from, to}) =>
  `${FIELD_LABELS[field]}: ${from ?? 'none'} → ${to ?? 'none'}`;

export const composePaymentDetailsMail = ({
  organisation,
  author,
  changes,
  changedAt,
}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `The bank or UPI details of ${organisation.name} were changed`,
    blocks: [
      `${author.name} changed where clients pay you, on ${formatInstant(changedAt)}. Every open payment link now shows the new details, and new invoices will print them.`,
      changes.map(formatChange).join('\n'),
      'If you did not expect this, open Settings in the Kaambahi app, then Company, then Bank and UPI, and change them back. Then deactivate that account, or change its password if it is yours.',
    ],
  });
