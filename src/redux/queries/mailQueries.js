import {createQuery} from '../cache/queries';
import {createUncachedList} from './uncachedList';

export const mailById = createQuery({
  name: 'mail',
  dependsOn: ['mails'],
  request: (services, id) => services.emails.get(id),
});

export const undeliveredMails = createUncachedList({
  name: 'undeliveredMails',
  dependsOn: ['mails'],
  request: (services, query) => services.emails.listUndelivered(query),
});
