import {getItemSchema} from '@kaambahi/domain/schemas/items';
import {useItemActions} from './useItems';
import {useRecordForm} from '../forms/useRecordForm';
import {useOrganisation} from '../useSession';

const STANDARD_GST_RATE = '18';

export function useItemForm({item, onSaved}) {
  const {createItem, updateItem} = useItemActions();
  const {taxRates} = useOrganisation();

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
    onSaved,
  });
}
