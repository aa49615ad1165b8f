import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {isPositive, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useDocumentStatus} from '~hooks/documents/useDocumentStatus';
import {useIssueWarning} from '~hooks/gstReturns/useIssueWarning';
import {useProject} from '~hooks/projects/useProjects';
import {BatchRow} from './BatchRow';

const hasAccountCredit = ({unappliedAmount = ZERO, creditOwed = ZERO}) =>
  [unappliedAmount, creditOwed].some(isPositive);

const InvoiceRow = ({invoice, ...rowProps}) => {
  const navigation = useNavigation();

  return (
    <BatchRow
      title={invoice.clientName}
      amount={invoice.total}
      currency={invoice.currency}
      onPress={() => navigation.navigate('Invoice', {id: invoice.id})}
      {...rowProps}
    />
  );
};

export const DraftRow = ({draft, refusalMessage, ...selection}) => {
  const {t} = useTranslation();
  const {client} = useClient(draft.clientId);
  const {project} = useProject(draft.projectId);
  const getIssueWarning = useIssueWarning();
  const warning = draft.lines && getIssueWarning(draft);
  const recipientNote = client?.email
    ? {text: t('toBill.review.recipient', {email: client.email})}
    : {text: t('toBill.review.noEmail'), tone: 'warning'};

  return (
    <InvoiceRow
      {...selection}
      invoice={draft}
      subtitle={[project?.name, draft.stage?.name].filter(Boolean).join(' · ')}
      notes={[
        client && recipientNote,
        client &&
          hasAccountCredit(client) && {
            text: t('toBill.review.onAccount'),
            tone: 'warning',
          },
        warning && {text: warning.message, tone: 'warning'},
        refusalMessage && {text: refusalMessage, tone: 'danger'},
      ]}
    />
  );
};

export const IssuedRow = ({invoice, emailTo}) => {
  const {t} = useTranslation();
  const mailNote = isIrnPending(invoice)
    ? {text: t('eInvoices.mail.queued', {to: emailTo}), tone: 'warning'}
    : {text: t('toBill.review.emailed', {email: emailTo})};

  return (
    <InvoiceRow
      invoice={invoice}
      pill={useDocumentStatus(invoice).pill}
      subtitle={invoice.number}
      notes={[
        emailTo
          ? mailNote
          : {text: t('toBill.review.notEmailed'), tone: 'warning'},
      ]}
    />
  );
};
