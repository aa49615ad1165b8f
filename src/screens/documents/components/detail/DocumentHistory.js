import {HistorySection} from '~components';
import {useDocumentHistory} from '~hooks/documents/useDocuments';

export const DocumentHistory = ({documentId, currency}) => (
  <HistorySection
    entries={useDocumentHistory(documentId)}
    currency={currency}
  />
);
