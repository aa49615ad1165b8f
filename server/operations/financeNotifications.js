import {hasFinanceRole} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {notifyMembers} from './notifications.js';

export async function notifyFinanceTeam(context, notification) {
  const members = await context.store.members.list(context.orgId, {
    active: true,
  });
  await notifyMembers(context, {
    ...notification,
    memberIds: _.map(members.filter(hasFinanceRole), 'id'),
  });
}
