import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDependents} from '../useDependents';
import {useClientActions} from './useClients';

export function useClientArchiving(client) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const {updateClient} = useClientActions();

  async function archiveClient() {
    const dependents = await loadDependents('archiveClient', client.id);
    const isConfirmed = await dialogs.confirm({
      title: t('clients.archive.title'),
      message: t('clients.archive.message', {name: client.name}),
      details: dependents.details,
      confirmLabel: t('clients.archive.confirm'),
    });
    if (isConfirmed) {
      await updateClient(client.id, {archived: true});
      dialogs.showToast({message: t('clients.archive.done')});
      await dependents.offerPause();
    }
  }

  async function restoreClient() {
    await updateClient(client.id, {archived: false});
    dialogs.showToast({message: t('clients.restore.done')});
  }

  return {archiveClient, restoreClient};
}
