import {hasFinanceRole, isAdmin} from '@kaambahi/domain/roles';
import {MAIL_KINDS} from './kinds/index.js';

export const canViewMail = (member, {kind}) =>
  MAIL_KINDS[kind].isToClient ? hasFinanceRole(member) : isAdmin(member);

export const listVisibleKinds = member =>
  Object.keys(MAIL_KINDS).filter(kind => canViewMail(member, {kind}));
