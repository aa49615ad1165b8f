import {
  toOrganisationChanges,
  toOrganisationFormValues,
} from '@kaambahi/domain/organisation/form';
import {useState} from 'react';
import {useConfirmGstin} from '../clients/useConfirmGstin';
import {useForm} from '../forms/useForm';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';

/** Returns a form over the whole organisation, which saves only the fields that changed. */
export function useOrganisationForm({schema, onSaved}) {
  const [openedOrganisation] = useState(useOrganisation());
  const today = useToday();
  const {updateOrganisation} = useOrganisationActions();
  const confirmGstin = useConfirmGstin(openedOrganisation.gstin);

  return useForm({
    schema,
    initialValues: toOrganisationFormValues(openedOrganisation, today),
    async onSubmit(fields) {
      if (await confirmGstin(fields.gstin)) {
        await updateOrganisation(
          toOrganisationChanges(openedOrganisation, fields),
        );
        onSaved();
      }
    },
  });
}
