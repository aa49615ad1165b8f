import {useState} from 'react';
import _ from 'lodash';
import {formatMoney, isGreater, isPositive} from '@kaambahi/domain/money';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {AppText, Card, Deferred, LoadingBoundary, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useActiveAdjustments,
  useCreditActions,
} from '~hooks/creditNotes/useCredits';
import {useDocument} from '~hooks/documents/useDocuments';
import {DocumentDetails} from '~screens/documents/components/detail/DocumentDetails';
import {DocumentHistory} from '~screens/documents/components/detail/DocumentHistory';
import {DocumentLines} from '~screens/documents/components/detail/DocumentLines';
import {DocumentPage} from '~screens/documents/components/detail/DocumentPage';
import {LinkRow} from '~screens/documents/components/detail/LinkRow';
import {StatusCard} from '~screens/documents/components/detail/StatusCard';
import {
  IrnSection,
  PendingIrnNotice,
} from '~screens/eInvoices/components/IrnStatus';
import {AdjustmentRow} from './components/AdjustmentRow';
import {useCancelNoteAction} from '~hooks/creditNotes/useCancelNoteAction';
import {
  SourceButtons,
  SourceSheets,
} from '../payments/components/SourceButtons';

const NoteSections = ({note, adjustments}) => {
  const {t} = useTranslation();

  return (
    <>
      <Card isList>
        <LinkRow
          screen="Invoice"
          id={note.originalInvoiceId}
          icon={ReceiptIndianRupee}
          kind={t('creditNotes.originalInvoice')}
          name={note.originalInvoice.number}
        />
      </Card>
      {adjustments.length > 0 && (
        <Section isList title={t('creditNotes.uses')}>
          {adjustments.map(adjustment => (
            <AdjustmentRow
              key={adjustment.id}
              adjustment={adjustment}
              documentType={note.type}
            />
          ))}
        </Section>
      )}
      <Section title={t('creditNotes.reason')}>
        <AppText selectable>{note.reason}</AppText>
      </Section>
    </>
  );
};

/** Describes the unused credit of `note` for SourceButtons. */
function useCreditSource(note) {
  const {t} = useTranslation();
  const {applyCredit, refundCredit} = useCreditActions();

  return (
    note && {
      ..._.pick(note, ['clientId', 'date', 'currency']),
      available: note.unusedCredit,
      refundable: note.unusedCredit,
      summary: t('creditNotes.unused', {
        amount: formatMoney(note.unusedCredit, note.currency),
        number: note.number,
      }),
      applyTextKey: 'payments.adjustments.credit',
      apply: fields => applyCredit(note.id, fields),
      refund: fields => refundCredit(note.id, fields),
    }
  );
}

export const CreditNoteScreen = ({route}) => {
  const {t} = useTranslation();
  const {id} = route.params;
  const {document: note, request} = useDocument(id);
  const {adjustments, request: adjustmentsRequest} = useActiveAdjustments({
    creditNoteId: id,
  });
  const cancelAction = useCancelNoteAction(note, adjustments);
  const source = useCreditSource(note);
  const [sheetName, setSheetName] = useState(null);
  const hasUsedCredit =
    note?.status === 'issued' && isGreater(note.total, note.unusedCredit);

  return (
    <DocumentPage
      typeName={t('documents.types.credit_note.name')}
      document={note}
      request={request}
      menuActions={[cancelAction]}
      footer={
        note &&
        isPositive(note.unusedCredit) && (
          <SourceButtons source={source} onOpenSheet={setSheetName} />
        )
      }>
      <StatusCard document={note} />
      <PendingIrnNotice document={note} />
      <LoadingBoundary requests={[hasUsedCredit && adjustmentsRequest]}>
        <NoteSections note={note} adjustments={adjustments} />
        <DocumentDetails document={note} />
        <IrnSection document={note} />
        <DocumentLines document={note} />
        <Deferred>
          <DocumentHistory documentId={id} currency={note?.currency} />
        </Deferred>
      </LoadingBoundary>
      <SourceSheets
        source={source}
        sheetName={sheetName}
        onClose={() => setSheetName(null)}
      />
    </DocumentPage>
  );
};
