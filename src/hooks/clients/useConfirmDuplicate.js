import {toClientKey} from '@kaambahi/domain/clients';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import Building from 'lucide-react-native/icons/building';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClientActions} from './useClients';

function getMatchKind(duplicate, {name, gstin}) {
  if (!gstin || duplicate.gstin !== gstin) {
    return 'name';
  }
  return toClientKey(duplicate.name) === toClientKey(name) ? 'both' : 'gstin';
}

/**
 * Returns a function that resolves to whether the client `id` may be saved with `fields`. It asks
 * when another client has its new name or GSTIN. Without a saved `client`, the user may choose
 * that other client instead, which goes to `onExistingChosen`.
 */
export function useConfirmDuplicate({client, onExistingChosen}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {fetchClient, fetchDuplicates, updateClient} = useClientActions();

  async function findDuplicate(id, fields) {
    const query = pickChanges(
      client ?? {},
      _.pickBy(_.pick(fields, ['name', 'gstin'])),
    );
    if (_.isEmpty(query)) {
      return undefined;
    }
    // After a lost response, the client being saved is already among them.
    const others = _.reject((await fetchDuplicates(query)).items, {id});
    return (
      others.find(other => getMatchKind(other, fields) === 'both') ?? others[0]
    );
  }

  const chooseExisting = async ({id, archived}) =>
    onExistingChosen(
      await (archived ? updateClient(id, {archived: false}) : fetchClient(id)),
    );

  return async (id, fields) => {
    const duplicate = await findDuplicate(id, fields);
    if (!duplicate) {
      return true;
    }
    const context = duplicate.archived ? 'archived' : undefined;
    const choice = await dialogs.chooseAction({
      title: t('clients.duplicate.title', {context}),
      message: t(
        `clients.duplicate.matches.${getMatchKind(duplicate, fields)}`,
        {name: duplicate.name},
      ),
      actions: [
        !client && {
          icon: Building,
          label: t('clients.duplicate.useExisting', {context}),
          onPress: () => chooseExisting(duplicate),
        },
        {icon: CopyPlus, label: t('clients.duplicate.keepBoth'), value: 'save'},
      ],
    });
    return choice === 'save';
  };
}
