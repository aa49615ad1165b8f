import {billsHours, isRetainer} from '@kaambahi/domain/projects/billingTypes';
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
import {ProjectContracts} from '~screens/contracts/components/ProjectContracts';
import {getBillingLabel} from '../readyLabels';
import {MarginSection} from './MarginSection';
import {RatesSection} from './RatesSection';
import {RetainerSection} from './RetainerSection';
import {UnbilledFigure} from './UnbilledFigure';

const UnbilledSummary = ({project, unbilled, request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const blocker = useBillingBlocker(project, unbilled);

  if (!unbilled) {
    return <RequestState request={request} />;
  }
  if (blocker) {
    return <EmptyState isCompact {...blocker} />;
  }
  return (
    <>
      <UnbilledFigure unbilled={unbilled} />
      <Button
        variant="primary"
        label={getBillingLabel(t, unbilled)}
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
  const {unbilled, request} = useProjectUnbilledTime(project.id);

  return (
    <ScrollArea>
      <ProjectContracts project={project} />
      {isRetainer(project) && unbilled && (
        <RetainerSection project={project} months={unbilled.months} />
      )}
      <Section title={t('timeBilling.ready.title')}>
        <UnbilledSummary
          project={project}
          unbilled={unbilled}
          request={request}
        />
      </Section>
      {billsHours(project) && <RatesSection project={project} />}
      {isAdmin(member) && <MarginSection projectId={project.id} />}
    </ScrollArea>
  );
};
