import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';

export const publishExpenseChange = (context, expenses) =>
  announceChange(context, 'expenses', {
    ...FINANCE_TEAM,
    memberIds: _.uniq(_.map(expenses, 'memberId')),
  });
