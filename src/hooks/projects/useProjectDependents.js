import {
  billsExpenses,
  hasSameBillingTerms,
} from '@kaambahi/domain/projects/billingTypes';
import {useRef} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {useDependents} from '../useDependents';

/** Returns the steps around saving an edit that archives `project` or changes its client or billing. */
export function useProjectDependents(project) {
  const {t} = useTranslation();
  const loadDependents = useDependents();
  const archivedDependentsRef = useRef(null);

  async function confirmClient({clientId}) {
    if (!project?.clientId || clientId === project.clientId) {
      return true;
    }
    const dependents = await loadDependents('changeProjectClient', project.id);
    return dependents.confirmIfAny({
      title: t('dependents.changeProjectClient.title'),
      confirmLabel: t('dependents.changeProjectClient.confirm'),
    });
  }

  async function confirmBilling(fields) {
    if (!project?.clientId || hasSameBillingTerms(project, fields)) {
      return true;
    }
    const dependents = await loadDependents(
      billsExpenses(fields) ? 'changeProjectBilling' : 'stopProjectBilling',
      project.id,
    );
    return dependents.confirmIfAny({
      title: t('dependents.changeProjectBilling.title'),
      confirmLabel: t('dependents.changeProjectBilling.confirm'),
    });
  }

  async function confirmStatus({status}) {
    archivedDependentsRef.current = null;
    if (!project || status !== 'archived' || project.status === 'archived') {
      return true;
    }
    archivedDependentsRef.current = await loadDependents(
      'archiveProject',
      project.id,
    );
    return archivedDependentsRef.current.confirmIfAny({
      title: t('projects.archive.title'),
      confirmLabel: t('projects.archive.confirm'),
    });
  }

  return {
    confirmChanges: async fields =>
      (await confirmClient(fields)) &&
      (await confirmBilling(fields)) &&
      confirmStatus(fields),
    offerPause: () => archivedDependentsRef.current?.offerPause(),
  };
}
