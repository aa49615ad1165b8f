import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';

/** Returns a function from a notification to its sentence. */
export function useNotificationText() {
  const {t} = useTranslation();
  const getMemberName = useMemberName();

  return ({kind, actorId, params}) =>
    t(`notifications.kinds.${kind}`, {
      context: params.otherCount && 'several',
      replace: {
        ...params,
        actor: getMemberName(actorId) || t('comments.unknownAuthor'),
        amount: params.amount && formatMoney(params.amount, params.currency),
        date: params.date && formatDate(params.date),
        reason:
          params.failureReason &&
          t(`emails.failures.${params.failureReason}.reason`),
        weekStart: params.weekStart && formatDate(params.weekStart),
      },
    });
}
