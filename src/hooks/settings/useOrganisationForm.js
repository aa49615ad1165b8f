import {
  toOrganisationChanges,
  toOrganisationFormValues,
  toSequenceConfirmation,
} from '@kaambahi/domain/organisation/form';
import {useState} from 'react';
import {useConfirmGstin} from '../clients/useConfirmGstin';
import {useForm} from '../forms/useForm';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';

/** Returns a form over the whole organisation, which saves only the fields that changed. */
export function useOrganisationForm({getSchema, onSaved}) {
  const [openedOrganisation] = useState(useOrganisation());
  const [schema] = useState(() => getSchema(openedOrganisation));
  const today = useToday();
  const {updateOrganisation} = useOrganisationActions();
  const confirmGstin = useConfirmGstin(openedOrganisation.gstin);

  async function saveFields(fields) {
    const savedOrganisation = await updateOrganisation(
      toOrganisationChanges(openedOrganisation, fields),
    );
    const confirmation = toSequenceConfirmation(savedOrganisation, fields);
    if (confirmation) {
      await updateOrganisation(confirmation);
    }
  }

  return useForm({
    schema,
    initialValues: toOrganisationFormValues(openedOrganisation, today),
    async onSubmit(fields) {
      if (await confirmGstin(fields.gstin)) {
        await saveFields(fields);
        onSaved();
      }
    },
  });
}
