import {useState} from 'react';
import Wallet from 'lucide-react-native/icons/wallet';
import {getMonthRange} from '@kaambahi/domain/calendar';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useReceiptList} from '~hooks/receipts/useReceipts';
import {PayerPicker} from './components/PayerPicker';
import {ReceiptRow} from './components/ReceiptRow';

const FILTERS = {
  all: {},
  unapplied: {unapplied: true},
  advance: {advance: true},
};

const renderRow = receipt => <ReceiptRow receipt={receipt} />;

/** False for a firm that has no money on account, and has never had an advance. */
function useHasMoneyOnAccount() {
  const unapplied = useReceiptList(FILTERS.unapplied);
  const advances = useReceiptList(FILTERS.advance);
  return unapplied.records.length + advances.records.length > 0;
}

/** Params: `{filterKey?, clientId?, date?}`. `date` narrows the list to its month. */
export const ReceiptsScreen = ({route}) => {
  const {t} = useTranslation();
  const {filterKey: initialKey = 'all', clientId, date} = route.params ?? {};
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState(initialKey);
  const [isPickingPayer, setIsPickingPayer] = useState(false);
  const {client} = useClient(clientId);
  const list = useReceiptList({
    ...FILTERS[filterKey],
    ...(date && getMonthRange(date)),
    clientId,
    q: query,
  });
  const showsFilters = useHasMoneyOnAccount() || filterKey !== 'all';
  const createAction = {
    label: t('payments.record'),
    onPress: () => setIsPickingPayer(true),
  };

  return (
    <ListPage
      title={t('receipts.title')}
      subtitle={
        client?.name ?? (date ? formatMonth(date) : t('receipts.subtitle'))
      }
      createLabel={createAction.label}
      onCreate={createAction.onPress}
      list={list}
      renderRow={renderRow}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('receipts.search'),
      }}
      filter={
        showsFilters
          ? {
              value: filterKey,
              onChange: setFilterKey,
              options: Object.keys(FILTERS).map(value => ({
                value,
                label: t(`receipts.filters.${value}`),
              })),
            }
          : undefined
      }
      empty={{
        icon: Wallet,
        message: t(date ? 'receipts.noneInMonth' : 'receipts.none'),
        action: createAction,
      }}>
      {isPickingPayer && (
        <PayerPicker onClose={() => setIsPickingPayer(false)} />
      )}
    </ListPage>
  );
};
