import {isAdmin} from '@kaambahi/domain/roles';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {useNavigation} from '@react-navigation/native';
import {
  AppText,
  Button,
  EmptyState,
  RequestState,
  ScrollArea,
  Section,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {useCurrentMember} from '~hooks/useSession';
import {useBillingBlocker} from '~hooks/timeBilling/useBillingBlocker';
import {MarginSection} from './MarginSection';
import {RatesSection} from './RatesSection';
import {UnbilledFigure} from './UnbilledFigure';

const UnbilledSummary = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unbilled, request} = useProjectUnbilledTime(project.id);
  const blocker = useBillingBlocker(project, unbilled);

  if (!unbilled) {
    return <RequestState request={request} />;
  }
  if (blocker) {
    return <EmptyState isCompact {...blocker} />;
  }
  return (
    <>
      <UnbilledFigure unbilled={unbilled} variant="display" />
      <Button
        variant="primary"
        label={t('timeBilling.title')}
        onPress={() => navigation.navigate('BillTime', {projectId: project.id})}
      />
      {unbilled.pendingMinutes > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('timeBilling.ready.pending', {
            duration: formatDuration(unbilled.pendingMinutes),
          })}
        </AppText>
      )}
    </>
  );
};

/** Mount it for finance roles only. */
export const ProjectBillingTab = ({project}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();

  return (
    <ScrollArea>
      <Section title={t('timeBilling.ready.title')}>
        <UnbilledSummary project={project} />
      </Section>
      <RatesSection project={project} />
      {isAdmin(member) && <MarginSection projectId={project.id} />}
    </ScrollArea>
  );
};
