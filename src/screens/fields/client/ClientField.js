import {getLocationName} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import _ from 'lodash';
import {useState} from 'react';
import {SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientList} from '~hooks/clients/useClients';
import {useFormField} from '~hooks/forms/useFormField';
import {NewClientSheet} from './NewClientSheet';

const toClientOption = client => ({
  value: client.id,
  label: client.name,
  description: _.compact([
    getLocationName(client),
    client.gstin,
    isForeign(client) && client.currency,
  ]).join(' · '),
});

/** Picks or creates a client. `selectedLabel` names the one that the form opened with. */
export const ClientField = ({
  name,
  selectedLabel,
  onChange,
  ...controlProps
}) => {
  const {t} = useTranslation();
  const field = useFormField(name, onChange);
  const [query, setQuery] = useState('');
  const [pickedClient, setPickedClient] = useState(null);
  const [newClientName, setNewClientName] = useState(null);
  const list = useClientList({archived: false, q: query});
  const isPicked = pickedClient !== null && pickedClient.id === field.value;

  function selectClient(clientId, client) {
    setNewClientName(null);
    setPickedClient(client);
    field.onChange(clientId, client);
  }

  return (
    <>
      <SelectControl
        {...controlProps}
        {...field}
        list={list}
        toOption={toClientOption}
        selectedLabel={
          field.value && (isPicked ? pickedClient.name : selectedLabel)
        }
        isClearable={controlProps.isOptional}
        emptyMessage={t('clients.empty')}
        createAction={{label: t('clients.new'), onPress: setNewClientName}}
        onSearch={setQuery}
        onChange={selectClient}
      />
      {newClientName !== null && (
        <NewClientSheet
          initialName={newClientName}
          onSaved={client => selectClient(client.id, client)}
          onClose={() => setNewClientName(null)}
        />
      )}
    </>
  );
};
