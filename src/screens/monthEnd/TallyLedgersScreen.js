import {
  ACCOUNTS,
  DEFAULT_LEDGER_NAMES,
} from '@kaambahi/domain/accounting/ledgerNames';
import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {ListRow, Notice, Page, PickerSheet, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient, useClientList} from '~hooks/clients/useClients';
import {useTallySettings} from '~hooks/monthEnd/useAccounting';
import {LedgerNameSheet} from './components/LedgerNameSheet';

const toClientLedger = ({id, name}) => ({
  key: id,
  label: name,
  defaultName: name,
});

const ClientLedgerRow = ({clientId, ledgerName, onEdit}) => {
  const {client} = useClient(clientId);

  return (
    <ListRow
      showsChevron
      title={ledgerName}
      subtitle={client?.name}
      onPress={client && (() => onEdit(toClientLedger(client)))}
    />
  );
};

const ClientPicker = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <PickerSheet
      title={t('monthEnd.tally.addClient')}
      list={useClientList({q: query})}
      emptyMessage={t('clients.empty')}
      toOption={({id, name, gstin}) => ({
        value: id,
        label: name,
        description: gstin,
      })}
      onSearch={setQuery}
      onSelect={(id, client) => onSelect(toClientLedger(client))}
      onClose={onClose}
    />
  );
};

export const TallyLedgersScreen = () => {
  const {t} = useTranslation();
  const {settings, request} = useTallySettings();
  const [editedLedger, setEditedLedger] = useState(null);
  const [isPickingClient, setIsPickingClient] = useState(false);
  const names = {
    ...DEFAULT_LEDGER_NAMES,
    ...settings?.exportedNames,
    ...settings?.ledgerNames,
  };
  const accountLedgers = _.map(DEFAULT_LEDGER_NAMES, (defaultName, key) => ({
    key,
    label: t(`monthEnd.tally.accounts.${key}`),
    defaultName,
  }));

  return (
    <Page isCompact title={t('monthEnd.tally.title')} request={request}>
      <Notice message={t('monthEnd.tally.description')} />
      <Section isList title={t('monthEnd.tally.clientsTitle')}>
        {_.map(_.omit(names, ACCOUNTS), (ledgerName, clientId) => (
          <ClientLedgerRow
            key={clientId}
            clientId={clientId}
            ledgerName={ledgerName}
            onEdit={setEditedLedger}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('monthEnd.tally.addClient')}
          subtitle={t('monthEnd.tally.clientsHint')}
          onPress={() => setIsPickingClient(true)}
        />
      </Section>
      <Section isList title={t('monthEnd.tally.accountsTitle')}>
        {accountLedgers.map(ledger => (
          <ListRow
            key={ledger.key}
            showsChevron
            title={names[ledger.key]}
            subtitle={ledger.label}
            onPress={() => setEditedLedger(ledger)}
          />
        ))}
      </Section>
      {isPickingClient && (
        <ClientPicker
          onSelect={setEditedLedger}
          onClose={() => setIsPickingClient(false)}
        />
      )}
      {editedLedger && (
        <LedgerNameSheet
          settings={settings}
          ledger={editedLedger}
          onClose={() => setEditedLedger(null)}
        />
      )}
    </Page>
  );
};
