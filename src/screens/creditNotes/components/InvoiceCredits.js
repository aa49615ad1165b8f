import {isOriginalInvoiceCredit} from '@kaambahi/domain/creditNotes/credit';
import _ from 'lodash';
import {Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DocumentRow} from '~screens/documents/components/DocumentRow';
import {AdjustmentRow} from './AdjustmentRow';

export const InvoiceCreditNotes = ({notes}) => {
  const {t} = useTranslation();

  return notes.length > 0 ? (
    <Section isList title={t('documents.types.credit_note.title')}>
      {notes.map(note => (
        <DocumentRow hidesClient key={note.id} document={note} />
      ))}
    </Section>
  ) : null;
};

/** Write-offs, TDS on its own, and credit from the notes of other invoices. */
export const InvoiceAdjustments = ({adjustments}) => {
  const {t} = useTranslation();
  const listedAdjustments = _.reject(adjustments, isOriginalInvoiceCredit);

  return listedAdjustments.length > 0 ? (
    <Section isList title={t('creditNotes.adjustments')}>
      {listedAdjustments.map(adjustment => (
        <AdjustmentRow
          key={adjustment.id}
          adjustment={adjustment}
          documentType="invoice"
        />
      ))}
    </Section>
  ) : null;
};
