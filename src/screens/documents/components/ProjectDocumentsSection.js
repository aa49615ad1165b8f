import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {LatestInvoicesSection} from './LatestInvoicesSection';

/** A project's proposals and latest invoices. Mount it for finance roles only. */
export const ProjectDocumentsSection = ({
  project: {id: projectId, name, clientId},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const quotes = useDocumentList({projectId, type: 'quote'}).records;

  return (
    <LatestInvoicesSection
      title={t('documents.project.title')}
      action={{
        label: t('documents.types.invoice.new'),
        onPress: () =>
          navigation.navigate('DocumentEditor', {
            type: 'invoice',
            projectId,
            clientId,
          }),
      }}
      filter={{projectId}}
      quotes={quotes}
      listTitle={name}
      emptyMessage={t('documents.project.empty')}
    />
  );
};
