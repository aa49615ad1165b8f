import {HistorySection} from '~components';
import {useDocumentHistory} from '~hooks/documents/useDocuments';

export const DocumentHistory = ({documentId}) => (
  <HistorySection entries={useDocumentHistory(documentId)} />
);
