import FileText from 'lucide-react-native/icons/file-text';
import {DocumentList} from '~screens/documents/components/DocumentList';

const STATUS_FILTERS = {
  all: {},
  draft: {status: 'draft'},
  sent: {status: 'sent'},
  accepted: {status: 'accepted'},
  declined: {status: 'declined'},
  expired: {status: 'expired'},
};

export const ProposalsScreen = () => (
  <DocumentList type="quote" icon={FileText} statusFilters={STATUS_FILTERS} />
);
