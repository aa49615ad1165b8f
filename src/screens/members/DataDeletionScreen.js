import {WITHDRAWAL_DAYS} from '@kaambahi/domain/members/erasure';
import {isAdmin} from '@kaambahi/domain/roles';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {Button, Notice, Page, Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useRequestDeletion} from '~hooks/members/useDeletionRequests';
import {useActiveMembers, useMember} from '~hooks/members/useMembers';
import {useCurrentMember} from '~hooks/useSession';
import {FactSection} from './components/FactSection';

const STEP_TONES = {now: 'warning', waiting: 'neutral', erasure: 'danger'};

export const DataDeletionScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {memberId} = route.params;
  const {member, request} = useMember(memberId);
  const subject = useCurrentMember().id === memberId ? 'own' : 'other';
  const admins = useActiveMembers().filter(isAdmin);
  const isLastAdmin = admins.length === 1 && admins[0].id === memberId;
  const requestDeletion = useRequestDeletion({
    member,
    subject,
    onRequested: navigation.goBack,
  });
  const steps = Object.entries(STEP_TONES).map(([step, tone]) => ({
    tone,
    title: t(`deletionRequests.steps.${step}.title`, {days: WITHDRAWAL_DAYS}),
    caption: t(`deletionRequests.steps.${step}.caption`),
  }));

  return (
    <Page
      title={t('deletionRequests.title')}
      subtitle={member?.name}
      request={request}
      footer={
        <Button
          variant="danger"
          label={t(`deletionRequests.${subject}.action`)}
          isDisabled={isLastAdmin}
          onPress={requestDeletion}
        />
      }>
      {isLastAdmin && (
        <Notice
          tone="warning"
          message={t('deletionRequests.lastAdmin.message')}
          action={{
            label: t('deletionRequests.lastAdmin.action'),
            onPress: () => navigation.navigate('Members'),
          }}
        />
      )}
      <FactSection
        translationKey="deletionRequests.removed"
        icon={X}
        tone="danger"
      />
      <FactSection
        translationKey="deletionRequests.kept"
        icon={Check}
        tone="success"
      />
      <Section title={t('deletionRequests.steps.title')}>
        <Timeline events={steps} />
      </Section>
    </Page>
  );
};
