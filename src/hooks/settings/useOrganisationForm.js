import {
  toOrganisationChanges,
  toOrganisationFields,
  toOrganisationFormValues,
  toSequenceConfirmation,
} from '@kaambahi/domain/organisation/form';
import _ from 'lodash';
import {useState} from 'react';
import {useConfirmGstin} from '../clients/useConfirmGstin';
import {useEditForm} from '../forms/useEditForm';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';

// These are changed outside any form.
const UNEDITED_FIELDS = ['logoUrl', 'signatureUrl', 'taxRates'];

/** Returns a form over the whole organisation, which saves only the fields that changed. */
export function useOrganisationForm({getSchema, onSaved}) {
  const organisation = useOrganisation();
  const [schema] = useState(() => getSchema(organisation));
  const [openedOn] = useState(useToday());
  const {updateOrganisation} = useOrganisationActions();
  const confirmGstin = useConfirmGstin(organisation.gstin);

  async function updateRecord(id, {expectedVersion}, {fields, record}) {
    const saved = await updateOrganisation({
      ...toOrganisationChanges(record, fields),
      expectedVersion,
    });
    const confirmation = toSequenceConfirmation(saved, fields);
    return confirmation
      ? updateOrganisation({...confirmation, expectedVersion: saved.version})
      : saved;
  }

  return useEditForm({
    record: organisation,
    schema,
    toFields: record => toOrganisationFields(record, openedOn),
    toValues: toOrganisationFormValues,
    updateRecord,
    async onSubmit(fields, {saveFields}) {
      if (await confirmGstin(fields.gstin)) {
        await saveFields(_.omit(fields, UNEDITED_FIELDS));
        onSaved();
      }
    },
  });
}
