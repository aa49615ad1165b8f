import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {composeDigestMail} from '../../../mail/digestMail.js';
import {hasDigestContent, loadDigestContent} from '../../digest/content.js';
import {getNotificationSettings} from '../../profile/notificationSettings.js';

/** A digest is read with its recipient's access, whoever retries it. */
const createRecipientContext = async (context, {memberId}) => ({
  ...context,
  member: await context.store.members.find(context.orgId, memberId),
});

const isDigestNeeded = async (context, {date}) =>
  date === context.today &&
  context.member.active &&
  (await getNotificationSettings(context)).digestEnabled &&
  hasDigestContent(context);

export const digestKind = {
  queueName: 'bulk_mail',
  isSentAtMostOnce: true,
  isCopy: _.stubTrue,

  async refreshParams(context, {params}) {
    const recipientContext = await createRecipientContext(context, params);
    if (!(await isDigestNeeded(recipientContext, params))) {
      throw new Refusal('email_not_needed');
    }
    return params;
  },

  async compose(context, params) {
    const recipientContext = await createRecipientContext(context, params);
    return composeDigestMail({
      member: recipientContext.member,
      date: params.date,
      content: await loadDigestContent(recipientContext),
    });
  },
};
