// An invoice's `sendStatus` is `not_sent` from Issue, then `emailed`, `shared` or `marked`.
// It is null where that is unknown: for an imported invoice, and one that release 1.0.0 never mailed.

/** The statuses that a member reports. Only a delivered mail sets `emailed`. */
export const REPORTED_SEND_STATUSES = ['shared', 'marked', 'not_sent'];

export const SEND_FIELDS = ['sendStatus', 'sentDate'];

export const isNotSent = ({sendStatus, status}) =>
  sendStatus === 'not_sent' && status !== 'cancelled';

export const isSent = ({sentDate}) => Boolean(sentDate);

/** A sent invoice keeps the way and the date of its first sending. */
export function applySendStatus(invoice, sendStatus, today) {
  if (sendStatus === 'not_sent') {
    return {...invoice, sendStatus, sentDate: null};
  }
  return isSent(invoice) ? invoice : {...invoice, sendStatus, sentDate: today};
}
