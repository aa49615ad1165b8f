import {formatInstant, formatMonth} from '@kaambahi/domain/dateFormats';
import {composeMail} from './layout.js';

export const composePackMail = ({organisation, link, url}) =>
  composeMail({
    heading: organisation.name,
    subject: `Accounts of ${organisation.name} for ${formatMonth(link.month)}`,
    blocks: [
      `${organisation.name} has sent you its sales and receipts for ${formatMonth(link.month)}.`,
      `The zip has the registers, ${organisation.gstin ? 'the GST files, ' : ''}the PDFs and vouchers for Tally. Start with Summary.pdf.`,
      {label: 'Download the zip', url},
      {
        footer: `The link works until ${formatInstant(link.expiresAt)}, for anyone who has it.`,
      },
    ],
  });
