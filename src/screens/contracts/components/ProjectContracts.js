import {isContract} from '@kaambahi/domain/contracts/figures';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {ContractSection} from './ContractSection';

export const ProjectContracts = ({project}) =>
  useDocumentList({type: 'quote', status: 'accepted', projectId: project.id})
    .records.filter(quote => isContract(quote, project))
    .map(({id}) => <ContractSection key={id} quoteId={id} />);
