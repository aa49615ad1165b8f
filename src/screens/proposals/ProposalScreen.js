import {isStaged} from '@kaambahi/domain/contracts/stageShares';
import {getQuoteStatus} from '@kaambahi/domain/documents/quotes';
import Copy from 'lucide-react-native/icons/copy';
import Milestone from 'lucide-react-native/icons/milestone';
import {useState} from 'react';
import {Button, Deferred, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useInvoiceOfQuote} from '~hooks/proposals/useQuotes';
import {useDocument} from '~hooks/documents/useDocuments';
import {useToday} from '~hooks/useToday';
import {DocumentDetails} from '~screens/documents/components/detail/DocumentDetails';
import {DocumentHistory} from '~screens/documents/components/detail/DocumentHistory';
import {DocumentLines} from '~screens/documents/components/detail/DocumentLines';
import {DocumentPage} from '~screens/documents/components/detail/DocumentPage';
import {DocumentTerms} from '~screens/documents/components/detail/DocumentTerms';
import {DraftButtons} from '~screens/documents/components/detail/DraftButtons';
import {StatusCard} from '~screens/documents/components/detail/StatusCard';
import {useEditCopy} from '~hooks/documents/useEditCopy';
import {AnswerButtons} from './components/AnswerButtons';
import {ConvertButtons} from './components/ConvertButtons';
import {ProjectSheet} from './components/ProjectSheet';
import {ProposalLinks} from './components/ProposalLinks';
import {ProposalStages} from './components/ProposalStages';
import {RichTextView} from './components/RichTextView';
import {StagesSheet} from './components/StagesSheet';
import {useSendStep} from '~hooks/proposals/useSendStep';

export const ProposalScreen = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {document: quote, request} = useDocument(id);
  const invoice = useInvoiceOfQuote(id);
  const today = useToday();
  const sendStep = useSendStep();
  const editCopy = useEditCopy();
  const [isConverting, setIsConverting] = useState(false);
  const [isEditingStages, setIsEditingStages] = useState(false);
  const hasStages = Boolean(quote) && isStaged(quote);
  const canInvoice = !invoice && !hasStages;
  const canEditStages = quote?.status === 'accepted' && !invoice;
  const editStages = () => setIsEditingStages(true);
  const stagesAction = {
    label: t('contracts.stages.start'),
    icon: Milestone,
    onPress: editStages,
  };

  function renderFooter() {
    switch (getQuoteStatus(quote, today)) {
      case 'draft':
        return <DraftButtons draft={quote} issueStep={sendStep} />;
      case 'sent':
        return <AnswerButtons quote={quote} />;
      case 'accepted':
        return !canInvoice && quote.projectId ? null : (
          <ConvertButtons
            quote={quote}
            canInvoice={canInvoice}
            onConvertToProject={() => setIsConverting(true)}
          />
        );
      default:
        return (
          <Button
            variant="main"
            icon={Copy}
            label={t('proposals.revive')}
            onPress={() => editCopy(id)}
          />
        );
    }
  }

  return (
    <DocumentPage
      typeName={t('documents.types.quote.name')}
      document={quote}
      request={request}
      menuActions={[canEditStages && !hasStages && stagesAction]}
      footer={quote && renderFooter()}>
      <StatusCard document={quote} />
      <ProposalStages quote={quote} onEdit={canEditStages && editStages}>
        <ProposalLinks
          invoice={!hasStages && invoice}
          projectId={quote?.projectId}
        />
        <DocumentDetails document={quote} />
        <DocumentLines document={quote} />
        <Deferred>
          {/* The web view reports its height late, so no control is below it. */}
          {quote?.introHtml && (
            <Section title={t('proposals.intro.title')}>
              <RichTextView
                html={quote.introHtml}
                label={t('proposals.intro.title')}
              />
            </Section>
          )}
          <DocumentTerms document={quote} />
          <DocumentHistory documentId={id} currency={quote?.currency} />
        </Deferred>
      </ProposalStages>
      {isEditingStages && (
        <StagesSheet quote={quote} onClose={() => setIsEditingStages(false)} />
      )}
      {isConverting && (
        <ProjectSheet
          quote={quote}
          hasInvoice={Boolean(invoice)}
          onClose={() => setIsConverting(false)}
        />
      )}
    </DocumentPage>
  );
};
