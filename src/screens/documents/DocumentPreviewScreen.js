import Share2 from 'lucide-react-native/icons/share-2';
import {Button, Page, PdfViewer} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useDocumentPdf,
  useShareDocument,
} from '~hooks/documents/useDocumentPdf';
import {useDocument} from '~hooks/documents/useDocuments';

export const DocumentPreviewScreen = ({route}) => {
  const {t} = useTranslation();
  const {document, request: documentRequest} = useDocument(route.params.id);
  const {pdf, request: pdfRequest} = useDocumentPdf(document);
  const shareDocument = useShareDocument();

  return (
    <Page
      isCompact
      isScrollable={false}
      title={document?.number ?? t('documents.actions.preview')}
      subtitle={document?.clientName}
      request={document ? pdfRequest : documentRequest}
      footer={
        <Button
          variant="main"
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareDocument(document, pdf)}
        />
      }>
      <PdfViewer bytes={pdf?.bytes} />
    </Page>
  );
};
