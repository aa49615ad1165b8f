import {isContract} from '@kaambahi/domain/contracts/figures';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {useContract} from '~hooks/proposals/useQuotes';
import {ContractSection} from './ContractSection';

const ProjectContract = ({quoteId}) => (
  <ContractSection quoteId={quoteId} {...useContract(quoteId)} />
);

export const ProjectContracts = ({project}) =>
  useDocumentList({type: 'quote', status: 'accepted', projectId: project.id})
    .records.filter(quote => isContract(quote, project))
    .map(({id}) => <ProjectContract key={id} quoteId={id} />);
