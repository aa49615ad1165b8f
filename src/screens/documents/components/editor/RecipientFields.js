import {getStateTaxLabel} from '@kaambahi/domain/gst/states';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StateField} from '~components/forms/StateField';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {ClientField} from '~screens/clients/components/ClientField';

/** The place of supply follows the client until the user sets it. */
export const RecipientFields = memo(({savedClientName, taxTreatment}) => {
  const {t} = useTranslation();
  const clientId = useFormSelector(form => form.values.clientId);
  const placeOfSupply = useFormSelector(form => form.values.placeOfSupply);
  const setValue = useFormSelector(form => form.setValue);
  const {client} = useClient(clientId);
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
  const followClient = useCallback(
    (id, {stateCode}) => setValue('placeOfSupply', stateCode),
    [setValue],
  );

  return (
    <>
      <ClientField
        name="clientId"
        label={t('documents.editor.client')}
        selectedLabel={client?.name ?? savedClientName}
        onChange={followsClient ? followClient : undefined}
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
