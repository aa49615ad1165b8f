import {guessLocation} from '@kaambahi/domain/addresses';
import {
  isFieldAccepted,
  listMissingFields,
} from '@kaambahi/domain/eInvoices/details';
import {needsIrn, usesEInvoices} from '@kaambahi/domain/eInvoices/requirement';
import {STATE_NAMES} from '@kaambahi/domain/gst/states';
import {resolveSupply} from '@kaambahi/domain/gst/supply';
import {clientSchema} from '@kaambahi/domain/schemas/clients';
import _ from 'lodash';
import {useRef} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClientActions} from '../clients/useClients';
import {useOrganisation} from '../useSession';
import {useToday} from '../useToday';

const KEYBOARD_PRESETS_BY_FIELD = {
  name: 'name',
  billingAddress: 'multiline',
  city: 'name',
  pinCode: 'integer',
};

const parseField = (field, text) => clientSchema.shape[field].safeParse(text);

/** Asks for what the e-invoice portal needs to know of a client. */
export function usePortalDetails() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const today = useToday();
  const {fetchClient, updateClient} = useClientActions();
  // Answers whose save failed, by client id and field.
  const unsavedAnswersRef = useRef({});

  /** Resolves to the client if their document needs an IRN, or else to null. A recurring bill has no `date`. */
  async function findEInvoiceClient({
    clientId,
    lines,
    date = _.max([today, organisation.eInvoiceFrom]),
  }) {
    if (!usesEInvoices(organisation)) {
      return null;
    }
    const client = await fetchClient(clientId);
    const {supplyType} = resolveSupply({}, {organisation, client});
    const document = {
      date,
      lines,
      supplyType,
      seller: organisation,
      buyer: client,
    };
    return needsIrn(document, organisation) ? client : null;
  }

  function getFieldError(client, field, text) {
    const {data, error} = parseField(field, text);
    if (error) {
      return error.issues[0].message;
    }
    return isFieldAccepted({...client, [field]: data}, field)
      ? null
      : t(`eInvoices.details.errors.${field}`, {
          state: STATE_NAMES[client.stateCode],
        });
  }

  const promptForField = (client, field) =>
    dialogs.prompt({
      title: t(`eInvoices.details.titles.${field}`),
      message: t('eInvoices.details.message', {name: client.name}),
      label: t(`eInvoices.fields.${field}`),
      preset: KEYBOARD_PRESETS_BY_FIELD[field],
      initialValue:
        unsavedAnswersRef.current[client.id]?.[field] ??
        client[field] ??
        guessLocation(client.billingAddress)[field],
      getError: text => getFieldError(client, field, text),
      confirmLabel: t('eInvoices.details.confirm'),
    });

  /** Saves each answer on the client. Resolves to false if the user backs out. */
  async function requestClientDetails(storedClient) {
    let client = storedClient;
    for (const field of listMissingFields('buyer', storedClient)) {
      const text = await promptForField(client, field);
      if (text === null) {
        return false;
      }
      unsavedAnswersRef.current = {[client.id]: {[field]: text}};
      client = await updateClient(client.id, {
        [field]: text,
        expectedVersion: client.version,
      });
      unsavedAnswersRef.current = {};
    }
    return true;
  }

  return {findEInvoiceClient, requestClientDetails};
}
