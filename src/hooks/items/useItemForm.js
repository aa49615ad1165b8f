import {getItemSchema} from '@kaambahi/domain/schemas/items';
import {useTranslation} from '~context/TranslationContext';
import {useItemActions} from './useItems';
import {useRecordForm} from '../forms/useRecordForm';
import {useDependents} from '../useDependents';
import {useOrganisation} from '../useSession';

const STANDARD_GST_RATE = '18';

export function useItemForm({item, onSaved}) {
  const {t} = useTranslation();
  const {createItem, updateItem} = useItemActions();
  const {taxRates} = useOrganisation();
  const loadDependents = useDependents();

  async function confirmDeactivation({active, name}) {
    if (active || !item?.active) {
      return true;
    }
    const dependents = await loadDependents('deactivateItem', item.id);
    return dependents.confirmIfAny({
      title: t('dependents.deactivateItem.title', {name}),
      confirmLabel: t('dependents.deactivateItem.confirm'),
    });
  }

  return useRecordForm({
    record: item,
    schema: getItemSchema(item),
    defaultValues: {
      kind: 'service',
      name: '',
      unitPrice: '',
      unit: '',
      hsnSac: '',
      gstRate: taxRates.includes(STANDARD_GST_RATE) ? STANDARD_GST_RATE : null,
      active: true,
    },
    createRecord: createItem,
    updateRecord: updateItem,
    confirmSave: confirmDeactivation,
    onSaved,
  });
}
