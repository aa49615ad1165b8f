import {getDefaultDeadlines} from '@kaambahi/domain/documents/form';
import {inheritsPoNumber} from '@kaambahi/domain/documents/poNumbers';
import {isProjectLine} from '@kaambahi/domain/expenses/lines';
import {
  FOREIGN_STATE_CODE,
  getStateTaxLabel,
} from '@kaambahi/domain/gst/states';
import _ from 'lodash';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StateField} from '~components/forms/StateField';
import {useDialogs} from '~context/DialogContext';
import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useProject} from '~hooks/projects/useProjects';
import {useOrganisation} from '~hooks/useSession';
import {ClientField} from '~screens/fields/client/ClientField';

/** The place of supply and the due date follow the client until the user sets them, and another client's project is cleared. */
export const RecipientFields = memo(({savedClientName}) => {
  const {t} = useTranslation();
  const clientId = useFormSelector(form => form.values.clientId);
  const placeOfSupply = useFormSelector(form => form.values.placeOfSupply);
  const setValue = useFormSelector(form => form.setValue);
  const client = useFormSelector(form => form.client);
  const taxTreatment = useFormSelector(form => form.totals.taxTreatment);
  const supplyType = useFormSelector(form => form.totals.supplyType);
  const getForm = useFormGetter();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const {project} = useProject(useFormSelector(form => form.values.projectId));
  const hasProjectLines = useFormSelector(form =>
    form.values.lines.some(isProjectLine),
  );
  const [hasChosenPlace, setHasChosenPlace] = useState(false);
  const followsClient =
    !hasChosenPlace && (!client || client.stateCode === placeOfSupply);

  const handleCurrencyChange = useCallback(
    (previousCurrency, currency) => {
      if (currency === previousCurrency) {
        return;
      }
      setValue('exchangeRate', null);
      if (_.some(getForm().values.lines, 'unitPrice')) {
        dialogs.alert({
          title: t('supplies.newCurrency.title', {currency}),
          message: t('supplies.newCurrency.message', {previousCurrency}),
        });
      }
    },
    [dialogs, getForm, setValue, t],
  );

  // The client's state and currency can be corrected while this form is open.
  const previousClientRef = useRef(client);
  useEffect(() => {
    const previous = previousClientRef.current;
    previousClientRef.current = client;
    if (!client || client.id !== previous?.id) {
      return;
    }
    const hasMoved = client.stateCode !== previous.stateCode;
    if (hasMoved && !hasChosenPlace && placeOfSupply === previous.stateCode) {
      setValue('placeOfSupply', client.stateCode);
    }
    handleCurrencyChange(previous.currency, client.currency);
  }, [client, handleCurrencyChange, hasChosenPlace, placeOfSupply, setValue]);

  const markPlaceChosen = useCallback(() => setHasChosenPlace(true), []);

  function changeDueDate(nextClient) {
    const {values} = getForm();
    const getDueDate = party =>
      getDefaultDeadlines({organisation, client: party}, values).dueDate;
    if (values.dueDate === getDueDate(client)) {
      setValue('dueDate', getDueDate(nextClient));
    }
  }

  function clearProject() {
    setValue('projectId', null);
    if (inheritsPoNumber(getForm().values, project.poNumber)) {
      setValue('poNumber', '');
    }
  }

  function followClient(id, nextClient) {
    const {stateCode, currency} = nextClient;
    handleCurrencyChange(getForm().totals.currency, currency);
    changeDueDate(nextClient);
    if (followsClient || placeOfSupply === FOREIGN_STATE_CODE) {
      setValue('placeOfSupply', stateCode);
    }
    // The server decides for billed hours and expenses, which cannot leave their project.
    if (project?.clientId && project.clientId !== id && !hasProjectLines) {
      clearProject();
    }
  }

  return (
    <>
      <ClientField
        name="clientId"
        label={t('documents.editor.client')}
        selectedLabel={client?.name ?? savedClientName}
        onChange={followClient}
      />
      {taxTreatment !== 'none' && supplyType !== 'export' && clientId && (
        <StateField
          name="placeOfSupply"
          label={t('documents.editor.placeOfSupply')}
          hint={
            supplyType === 'domestic' &&
            t(`documents.editor.taxHint.${taxTreatment}`, {
              stateTax: getStateTaxLabel(placeOfSupply),
            })
          }
          onChange={markPlaceChosen}
        />
      )}
    </>
  );
});
