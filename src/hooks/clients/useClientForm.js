import {HOME_COUNTRY} from '@kaambahi/domain/countries';
import {HOME_CURRENCY} from '@kaambahi/domain/currencies';
import {formatPhone} from '@kaambahi/domain/phone';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import {useClientActions} from './useClients';
import {useConfirmDuplicate} from './useConfirmDuplicate';
import {useConfirmGstin} from './useConfirmGstin';
import {useRecordForm} from '../forms/useRecordForm';

/** `onExistingChosen(client)` runs when the user takes an existing client in place of a duplicate. */
export function useClientForm({
  client,
  initialName = '',
  onSaved,
  onExistingChosen = onSaved,
}) {
  const {createClient, updateClient} = useClientActions();
  const confirmGstin = useConfirmGstin(client?.gstin);
  const confirmDuplicate = useConfirmDuplicate({client, onExistingChosen});

  return useRecordForm({
    record: client,
    schema: clientSchema,
    defaultValues: {
      name: initialName,
      gstCategory: 'domestic',
      country: HOME_COUNTRY,
      currency: HOME_CURRENCY,
      gstin: '',
      // No default: an overlooked state would put the wrong tax on invoices.
      stateCode: null,
      billingAddress: '',
      city: '',
      pinCode: '',
      tdsRate: '',
      termsDays: '',
      poRequired: false,
      contactName: '',
      email: '',
      ccEmails: '',
      phone: '',
    },
    formatValues: ({ccEmails, phone, termsDays}) => ({
      ccEmails: formatEmailList(ccEmails),
      phone: phone && formatPhone(phone),
      termsDays: termsDays?.toString(),
    }),
    createRecord: createClient,
    updateRecord: updateClient,
    confirmSave: async (fields, id) =>
      (await confirmGstin(fields.gstin)) && confirmDuplicate(id, fields),
    onSaved,
  });
}
