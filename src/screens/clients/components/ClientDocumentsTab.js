import {EmptyState, RecordList} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {DocumentRow} from '~screens/documents/components/DocumentRow';

export const ClientDocumentsTab = ({client, type, icon}) => {
  const {t} = useTranslation();
  const list = useDocumentList({type, clientId: client.id});

  return (
    <RecordList
      list={list}
      renderRow={document => <DocumentRow hidesClient document={document} />}
      emptyState={
        <EmptyState icon={icon} message={t(`clients.noDocuments.${type}`)} />
      }
    />
  );
};
