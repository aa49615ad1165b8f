import {hasFinanceRole, isAdmin} from '@kaambahi/domain/roles';
import {MAIL_KINDS} from './kinds/index.js';

export function canViewMail(member, {kind}) {
  const {isToClient, isOpenToManagers} = MAIL_KINDS[kind];
  return isToClient || isOpenToManagers
    ? hasFinanceRole(member)
    : isAdmin(member);
}

export const listVisibleKinds = member =>
  Object.keys(MAIL_KINDS).filter(kind => canViewMail(member, {kind}));
