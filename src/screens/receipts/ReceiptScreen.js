import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {isInLockedReturn} from '@kaambahi/domain/gst/advanceEvents';
import {isPositive} from '@kaambahi/domain/money';
import {HistorySection, LoadingBoundary, Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useLedgerConnection} from '~hooks/data/useLedgerConnection';
import {usePeriodLocks} from '~hooks/gstReturns/useGstReturns';
import {useUndoAction} from '~hooks/payments/useUndoAction';
import {
  useReceipt,
  useReceiptActions,
  useReceiptHistory,
} from '~hooks/receipts/useReceipts';
import {
  SourceButtons,
  SourceSheets,
} from '../payments/components/SourceButtons';
import {ReceiptDetails} from './components/ReceiptDetails';
import {ReceiptSummary} from './components/ReceiptSummary';
import {ReceiptUses} from './components/ReceiptUses';
import {RemittanceSection} from './components/RemittanceSection';
import {VoucherSection} from './components/VoucherSection';
import {useReceiptSource} from './useReceiptSource';

function useReceiptMenu(receipt) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const createUndoAction = useUndoAction();
  const {voidReceipt} = useReceiptActions();
  const assertConnected = useLedgerConnection();
  const locks = usePeriodLocks();
  if (!receipt || receipt.voidedAt) {
    return null;
  }

  const {id, clientId, date} = receipt;
  const isOnlyFiled =
    isInLockedReturn(receipt, locks) && !isDateClosed(locks, date);
  const actions = [
    !receipt.openingKind && {
      label: t('receipts.correct.title'),
      description: t('receipts.correct.description'),
      icon: Pencil,
      onPress() {
        assertConnected();
        navigation.navigate('ReceiptEditor', {clientId, replacesId: id});
      },
    },
    createUndoAction({
      textKey: 'receipts.void',
      date,
      params: {context: isOnlyFiled ? 'filed' : undefined},
      submitReason: reason => voidReceipt(id, reason),
    }),
  ];
  return {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: () => dialogs.chooseAction({title: t('receipts.name'), actions}),
  };
}

/** Params: `{id}`. */
export const ReceiptScreen = ({route}) => {
  const {t} = useTranslation();
  const {record: receipt, request} = useReceipt(route.params.id);
  const history = useReceiptHistory(route.params.id);
  const source = useReceiptSource(receipt);
  const menuAction = useReceiptMenu(receipt);
  const [sheetName, setSheetName] = useState(null);
  const detailsRequest = {...request, hasData: Boolean(receipt?.items)};

  if (!receipt) {
    return <Page isCompact title={t('receipts.name')} request={request} />;
  }
  return (
    <Page
      isCompact
      title={receipt.voucherNumber ?? t('receipts.name')}
      subtitle={receipt.clientName}
      request={request}
      actions={[menuAction]}
      footer={
        source &&
        isPositive(source.available) && (
          <SourceButtons source={source} onOpenSheet={setSheetName} />
        )
      }>
      <ReceiptSummary receipt={receipt} />
      <LoadingBoundary requests={[detailsRequest]}>
        <ReceiptUses receipt={receipt} />
        {receipt.voucher && <VoucherSection voucher={receipt.voucher} />}
        <RemittanceSection receipt={receipt} />
        <ReceiptDetails receipt={receipt} />
        <HistorySection entries={history} currency={receipt.currency} />
      </LoadingBoundary>
      {source && (
        <SourceSheets
          source={source}
          sheetName={sheetName}
          onClose={() => setSheetName(null)}
        />
      )}
    </Page>
  );
};
