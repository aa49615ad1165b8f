import {getStateTaxLabel} from '@kaambahi/domain/gst/states';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StateField} from '~components/forms/StateField';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useProject} from '~hooks/projects/useProjects';
import {ClientField} from '~screens/clients/components/ClientField';

/** The place of supply follows the client until the user sets it, and another client's project is cleared. */
export const RecipientFields = memo(({savedClientName, taxTreatment}) => {
  const {t} = useTranslation();
  const clientId = useFormSelector(form => form.values.clientId);
  const placeOfSupply = useFormSelector(form => form.values.placeOfSupply);
  const setValue = useFormSelector(form => form.setValue);
  const {client} = useClient(clientId);
  const {project} = useProject(useFormSelector(form => form.values.projectId));
  const hasTimeLines = useFormSelector(form =>
    form.values.lines.some(isTimeLine),
  );
  const [hasChosenPlace, setHasChosenPlace] = useState(false);
  const followsClient =
    !hasChosenPlace && (!client || client.stateCode === placeOfSupply);

  // The client's state can be corrected while this form is open.
  const previousClientRef = useRef(client);
  useEffect(() => {
    const previous = previousClientRef.current;
    previousClientRef.current = client;
    const hasMoved =
      client?.id === previous?.id && client?.stateCode !== previous?.stateCode;
    if (hasMoved && !hasChosenPlace && placeOfSupply === previous.stateCode) {
      setValue('placeOfSupply', client.stateCode);
    }
  }, [client, hasChosenPlace, placeOfSupply, setValue]);

  const markPlaceChosen = useCallback(() => setHasChosenPlace(true), []);

  function followClient(id, {stateCode}) {
    if (followsClient) {
      setValue('placeOfSupply', stateCode);
    }
    // The server decides for billed hours, which cannot leave their project.
    if (project?.clientId && project.clientId !== id && !hasTimeLines) {
      setValue('projectId', null);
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
      {taxTreatment !== 'none' && clientId && (
        <StateField
          name="placeOfSupply"
          label={t('documents.editor.placeOfSupply')}
          hint={t(`documents.editor.taxHint.${taxTreatment}`, {
            stateTax: getStateTaxLabel(placeOfSupply),
          })}
          onChange={markPlaceChosen}
        />
      )}
    </>
  );
});
