import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {DocumentList} from './components/DocumentList';

const STATUS_FILTERS = {
  all: {},
  draft: {status: 'draft'},
  unpaid: {unpaid: true},
  overdue: {overdue: true},
  paid: {status: 'paid'},
  credited: {status: 'credited'},
  written_off: {status: 'written_off'},
  cancelled: {status: 'cancelled'},
};

/** Params: `{filterKey?, filter?, title?}`. */
export const InvoicesScreen = ({route}) => (
  <DocumentList
    type="invoice"
    icon={ReceiptIndianRupee}
    statusFilters={STATUS_FILTERS}
    {...route.params}
  />
);
