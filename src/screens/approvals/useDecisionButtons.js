import {isAdmin} from '@kaambahi/domain/roles';
import {hasUnsubmittedTime} from '@kaambahi/domain/time/weeks';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {Button, ButtonRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useIsDeactivated} from '~hooks/members/useMembers';
import {useApprovals} from '~hooks/time/useApprovals';
import {useTimeActions} from '~hooks/time/useTimeEntries';
import {useCurrentMember} from '~hooks/useSession';

/** Returns a row of the decisions that the member can make on `week`, or null if there are none. */
export function useDecisionButtons(week) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const {approveWeeks, rejectWeek, reopenWeek} = useApprovals({
    onDecided: navigation.goBack,
  });
  const {submitWeek} = useTimeActions();
  const isOwnerDeactivated = useIsDeactivated(week?.memberId);
  const canSubmit =
    isOwnerDeactivated && isAdmin(member) && hasUnsubmittedTime(week);
  const canReject =
    week?.status === 'submitted' &&
    (isAdmin(member) || week.memberId !== member.id);
  const canReopen = week?.status === 'approved' && isAdmin(member);

  const buttons = _.compact([
    canSubmit && {
      variant: 'main',
      label: t('approvals.submit.action'),
      onPress: () => submitWeek(week.id),
    },
    canReopen && {
      variant: 'secondary',
      label: t('approvals.reopen.action'),
      onPress: () => reopenWeek(week),
    },
    canReject && {
      variant: 'secondary',
      label: t('approvals.reject.action'),
      onPress: () => rejectWeek(week),
    },
    week?.canApprove && {
      variant: 'main',
      label: t('approvals.approve.action'),
      onPress: () => approveWeeks([week]),
    },
  ]);

  return buttons.length === 0 ? null : (
    <ButtonRow>
      {buttons.map(button => (
        <Button key={button.label} {...button} />
      ))}
    </ButtonRow>
  );
}
