import {formatPhone} from '@kaambahi/domain/phone';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {useClientActions} from './useClients';
import {useConfirmGstin} from './useConfirmGstin';
import {useRecordForm} from '../forms/useRecordForm';

export function useClientForm({client, initialName = '', onSaved}) {
  const {createClient, updateClient} = useClientActions();
  const confirmGstin = useConfirmGstin(client?.gstin);

  return useRecordForm({
    record: client,
    schema: clientSchema,
    defaultValues: {
      name: initialName,
      gstin: '',
      // No default: an overlooked state would put the wrong tax on invoices.
      stateCode: null,
      billingAddress: '',
      tdsRate: '',
      contactName: '',
      email: '',
      phone: '',
    },
    formattedValues: {phone: client?.phone && formatPhone(client.phone)},
    createRecord: createClient,
    updateRecord: updateClient,
    confirmSave: ({gstin}) => confirmGstin(gstin),
    onSaved,
  });
}
