import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import FileText from 'lucide-react-native/icons/file-text';
import {ProposalScreen} from './ProposalScreen';
import {ProposalsScreen} from './ProposalsScreen';

export const proposalScreens = [
  {
    name: 'Proposals',
    component: ProposalsScreen,
    roles: FINANCE_ROLES,
    menu: {
      labelKey: 'documents.types.quote.title',
      icon: FileText,
      group: 'billing',
    },
  },
  {name: 'Proposal', component: ProposalScreen, roles: FINANCE_ROLES},
];
