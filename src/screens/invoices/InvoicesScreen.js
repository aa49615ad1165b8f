import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileMinus from 'lucide-react-native/icons/file-minus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useHasEInvoices} from '~hooks/eInvoices/useEInvoices';
import {useImportMenuAction} from '~hooks/imports/useImportMenuAction';
import {DocumentList} from '~screens/documents/components/DocumentList';

const STATUS_FILTERS = {
  all: {},
  draft: {status: 'draft'},
  notSent: {notSent: true},
  unpaid: {unpaid: true},
  overdue: {overdue: true},
  paid: {status: 'paid'},
  credited: {status: 'credited'},
  written_off: {status: 'written_off'},
  cancelled: {status: 'cancelled'},
};

/** Params: `{filterKey?, filter?, title?}`. */
export const InvoicesScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const actions = [
    {
      icon: Clock,
      label: t('toBill.title'),
      onPress: () => navigation.navigate('ToBill'),
    },
    {
      icon: FileMinus,
      label: t('documents.types.credit_note.title'),
      onPress: () => navigation.navigate('CreditNotes'),
    },
    useHasEInvoices() && {
      icon: QrCode,
      label: t('eInvoices.title'),
      onPress: () => navigation.navigate('EInvoices'),
    },
    useImportMenuAction('invoices'),
  ].filter(Boolean);
  const menuAction = {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: () =>
      dialogs.chooseAction({
        title: t('documents.types.invoice.title'),
        actions,
      }),
  };

  return (
    <DocumentList
      type="invoice"
      icon={ReceiptIndianRupee}
      statusFilters={STATUS_FILTERS}
      actions={[!route.params?.filter && menuAction]}
      {...route.params}
    />
  );
};
