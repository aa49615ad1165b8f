import {
  buildCreditFormValues,
  CREDIT_SCOPES,
  creditNoteFormSchema,
  previewCreditNote,
} from '@kaambahi/domain/creditNotes/form';
import {getDeclarationDeadline} from '@kaambahi/domain/creditNotes/issue';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {DateField, FormPage, Notice, SegmentedField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {usePortalDetails} from '~hooks/eInvoices/usePortalDetails';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {useForm} from '~hooks/forms/useForm';
import {useToday} from '~hooks/useToday';
import {CreditLineFields} from './CreditLineFields';
import {CreditPreview} from './CreditPreview';
import {CreditReasonField} from './CreditReasonField';

/** `notes` are the invoice's uncancelled credit notes. */
export const CreditNoteForm = ({invoice, notes}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const today = useToday();
  const getErrorMessage = useErrorMessage();
  const {issueCreditNote} = useCreditActions();
  const {findEInvoiceClient, requestClientDetails} = usePortalDetails();
  const {createOnce} = useCreateOnce(({number, total, reason}) =>
    [number, formatMoney(total, invoice.currency), reason].join(' · '),
  );
  const form = useForm({
    schema: creditNoteFormSchema,
    initialValues: buildCreditFormValues(invoice, notes, today),
    onSubmit: submitNote,
  });
  const {totals, refusal} = previewCreditNote(invoice, notes, form.values);
  const deadline = getDeclarationDeadline(invoice.date);
  const scopeLabels = {
    whole: t(
      notes.length > 0
        ? 'creditNotes.form.remainder'
        : 'creditNotes.form.whole',
    ),
    part: t('creditNotes.form.part'),
  };

  async function submitNote(fields) {
    const client = await findEInvoiceClient({...invoice, date: fields.date});
    if (client && !(await requestClientDetails(client))) {
      return;
    }
    const {id, number} = await createOnce(newId =>
      issueCreditNote(invoice.id, {
        ...fields,
        id: newId,
        // What remains can change while the form is open.
        expectedTotal: fields.whole ? totals?.total : null,
      }),
    );
    dialogs.showToast({message: t('documents.issue.done', {number})});
    navigation.replace('CreditNote', {id});
  }

  return (
    <FormPage
      form={form}
      title={t('documents.types.credit_note.new')}
      subtitle={`${invoice.number} · ${invoice.clientName}`}
      submitLabel={
        totals
          ? t('creditNotes.form.issueFor', {
              total: formatMoney(totals.total, invoice.currency),
            })
          : t('documents.issue.action')
      }>
      <CreditReasonField />
      <SegmentedField
        name="scope"
        label={t('creditNotes.form.scope')}
        options={CREDIT_SCOPES.map(value => ({
          value,
          label: scopeLabels[value],
        }))}
      />
      {form.values.scope === 'part' && <CreditLineFields invoice={invoice} />}
      {refusal && !form.isSubmitting && !form.errors.lines && (
        <Notice tone="danger" message={getErrorMessage(refusal)} />
      )}
      {totals && <CreditPreview invoice={invoice} totals={totals} />}
      <DateField
        name="date"
        label={t('documents.types.credit_note.date')}
        minimumDate={invoice.date}
        maximumDate={today}
      />
      {invoice.taxTreatment !== 'none' && form.values.date > deadline && (
        <Notice
          tone="warning"
          message={t('creditNotes.form.pastDeadline', {
            date: formatDate(deadline),
          })}
        />
      )}
    </FormPage>
  );
};
