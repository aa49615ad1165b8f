import {formatInstant} from '@kaambahi/domain/dateFormats';
import {composeMail} from './layout.js';

export const composeDeletionReceiptMail = ({organisation, eraseAfter}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: 'Your Kaambahi data will be deleted',
    blocks: [
      `Your account at ${organisation.name} is closed, following a request to delete your data.`,
      `Your name, e-mail address, sign-in details, hourly cost and time-entry notes will be deleted after ${formatInstant(eraseAfter)}. Your hours and comments stay under "Former member", and issued invoices are kept for tax records.`,
      'If this is a mistake, ask an admin to withdraw the request before then.',
    ],
  });

// It names nobody, because the delivered copy outlives the erasure.
export const composeDeletionAlertMail = ({organisation, eraseAfter}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `A data deletion was requested at ${organisation.name}`,
    blocks: [
      `A member's account is closed, and their personal data will be deleted after ${formatInstant(eraseAfter)}.`,
      'To see who it is, hand over their open tasks or withdraw the request, open Settings in the Kaambahi app, then Team, then Deletion requests.',
    ],
  });

export const composeWithdrawalReceiptMail = ({organisation, member}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: 'Your Kaambahi data will not be deleted',
    blocks: [
      `An admin of ${organisation.name} has withdrawn the request to delete your data, so nothing will be deleted.`,
      member.active
        ? 'You can sign in again. If you still want your data deleted, ask again under Settings in the app.'
        : 'Your account stays closed. If you still want your data deleted, ask an admin.',
    ],
  });

export const composeWithdrawalAlertMail = ({organisation, member}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `A data deletion was withdrawn at ${organisation.name}`,
    blocks: [
      `An admin has withdrawn the request to delete the data of ${member.name}, so nothing will be deleted.`,
      member.active ? 'They can sign in again.' : 'Their account stays closed.',
    ],
  });
