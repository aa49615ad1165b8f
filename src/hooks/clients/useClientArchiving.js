import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRuleActions} from '../recurring/useRecurringRules';
import {useClientActions} from './useClients';

export function useClientArchiving(client) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {updateClient} = useClientActions();
  const {fetchActiveRules, updateRule} = useRecurringRuleActions();

  async function saveArchived() {
    await updateClient(client.id, {archived: true});
    dialogs.showToast({message: t('clients.archive.done')});
  }

  async function pauseAndArchive(rules) {
    await Promise.all(rules.map(({id}) => updateRule(id, {active: false})));
    await saveArchived();
  }

  function archiveWithRules(rules) {
    const count = rules.length;
    return dialogs.chooseAction({
      title: t('clients.archive.title'),
      message: t('clients.archive.rules', {count}),
      actions: [
        {
          icon: Pause,
          label: t('clients.archive.pauseRules', {count}),
          onPress: () => pauseAndArchive(rules),
        },
        {
          icon: Repeat,
          label: t('clients.archive.keepRules'),
          onPress: saveArchived,
        },
      ],
    });
  }

  const confirmArchiving = () =>
    dialogs.confirm({
      title: t('clients.archive.title'),
      message: t('clients.archive.message', {name: client.name}),
      confirmLabel: t('clients.archive.confirm'),
    });

  async function archiveClient() {
    const {items: rules} = await fetchActiveRules(client.id);
    if (rules.length > 0) {
      await archiveWithRules(rules);
    } else if (await confirmArchiving()) {
      await saveArchived();
    }
  }

  async function restoreClient() {
    await updateClient(client.id, {archived: false});
    dialogs.showToast({message: t('clients.restore.done')});
  }

  return {archiveClient, restoreClient};
}
