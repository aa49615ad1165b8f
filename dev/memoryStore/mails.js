import {undeliveredMailListing} from '@kaambahi/domain/listings/mails';
import {selectPage} from './table.js';

export function createMailStores(getTable) {
  const mails = getTable('mails');
  const findMail = (orgId, id) => mails.find({orgId, id});

  return {
    mails: {
      find: findMail,
      lock: findMail,
      listUndelivered: (orgId, {kinds, ...filter}) =>
        selectPage(
          undeliveredMailListing,
          mails
            .list({orgId})
            .filter(({kind}) => !kinds || kinds.includes(kind)),
          filter,
        ),
      lockWaitingSince: (orgId, instant) =>
        mails
          .list({orgId, status: 'waiting'})
          .filter(mail => (mail.dispatchedAt ?? mail.createdAt) < instant),
      lockHeld: (orgId, documentIds) =>
        mails
          .list({orgId, status: 'held'})
          .filter(mail =>
            mail.documentIds.some(id => documentIds.includes(id)),
          ),
      insert: mails.insert,
      update: mail => mails.update({id: mail.id}, mail),
    },
  };
}
