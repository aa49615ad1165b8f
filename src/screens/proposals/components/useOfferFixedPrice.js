import {isHourly} from '@kaambahi/domain/projects/billingTypes';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';
import {useProject, useProjectActions} from '~hooks/projects/useProjects';

/** Returns a function to call before the whole `quote` is invoiced or staged, because its hourly project would bill the same work again. */
export function useOfferFixedPrice(quote, {isStaged = false} = {}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {project} = useProject(quote.projectId);
  const {canManage} = useProjectAccess(project);
  const {updateProject} = useProjectActions();

  return async function offerFixedPrice() {
    if (!project || !isHourly(project)) {
      return;
    }
    const texts = {
      title: t('proposals.convert.hourly.title', {name: project.name}),
      message: t('proposals.convert.hourly.message', {
        context: isStaged ? 'staged' : undefined,
      }),
    };
    if (!canManage) {
      await dialogs.alert(texts);
      return;
    }
    const isConfirmed = await dialogs.confirm({
      ...texts,
      confirmLabel: t('proposals.convert.hourly.confirm'),
      cancelLabel: t('proposals.convert.hourly.keep'),
    });
    if (isConfirmed) {
      await updateProject(project.id, {
        billingType: 'fixed',
        expectedVersion: project.version,
      });
    }
  };
}
