import {useState} from 'react';
import {AppText, Button, Card, Divider, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenTaskCount} from '~hooks/members/useMembers';
import {AccessSection} from './AccessSection';
import {MemberIdentity} from './MemberIdentity';
import {MemberNotice} from './MemberNotice';
import {RateRows} from './RateRows';
import {ReassignmentSheet} from './ReassignmentSheet';
import {UnsubmittedWeeksSection} from './UnsubmittedWeeksSection';

export const MemberDetails = ({member, deletionRequest, isEditable}) => {
  const {t} = useTranslation();
  const openTaskCount = useOpenTaskCount(member.id);
  const [isReassigning, setIsReassigning] = useState(false);
  const hasOpenTasks = openTaskCount > 0;

  return (
    <>
      <MemberNotice member={member} deletionRequest={deletionRequest} />
      <Card>
        <MemberIdentity member={member} />
        <Divider />
        <RateRows member={member} />
      </Card>
      {hasOpenTasks && (
        <Section title={t('members.tasks.count', {count: openTaskCount})}>
          <AppText color="textSecondary">
            {t(
              member.active
                ? 'members.tasks.activeHint'
                : 'members.tasks.inactiveHint',
            )}
          </AppText>
          <Button
            variant={member.active ? 'secondary' : 'main'}
            label={t('members.tasks.action')}
            onPress={() => setIsReassigning(true)}
          />
        </Section>
      )}
      {!member.active && <UnsubmittedWeeksSection memberId={member.id} />}
      {isEditable && (
        <AccessSection
          member={member}
          onDeactivated={() => setIsReassigning(hasOpenTasks)}
        />
      )}
      {isReassigning && (
        <ReassignmentSheet
          member={member}
          openTaskCount={openTaskCount}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </>
  );
};
