import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {
  AppText,
  AttachmentList,
  Card,
  DetailRow,
  Divider,
  Notice,
  Section,
} from '~components';
import {HeadlineAmount} from '~components/content/HeadlineAmount';
import {useTranslation} from '~context/TranslationContext';
import {getExpensePill} from '../expensePill';

export const ExpenseDetails = ({expense, onEdit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, approverName, invoiceId, attachments} = expense;

  return (
    <>
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('expenses.rejectedBy', {name: approverName})}
          message={expense.reason}
          action={
            expense.canEdit && {label: t('expenses.resubmit'), onPress: onEdit}
          }
        />
      )}
      <Card>
        <HeadlineAmount
          label={formatDate(expense.date)}
          amount={expense.amount}
          pill={getExpensePill(t, expense)}
          caption={expense.description}
        />
        <Divider />
        <DetailRow
          label={t('expenses.recordedBy')}
          value={expense.memberName}
        />
        {status === 'approved' && (
          <DetailRow label={t('expenses.approvedBy')} value={approverName} />
        )}
        <DetailRow
          label={t('expenses.fields.billable')}
          value={t(expense.billable ? 'changes.yes' : 'changes.no')}
        />
        {invoiceId && (
          <DetailRow
            label={t('documents.types.invoice.name')}
            value={expense.invoiceNumber ?? t('expenses.draft')}
            onPress={() => navigation.navigate('Invoice', {id: invoiceId})}
          />
        )}
      </Card>
      <Section title={t('expenses.fields.attachments')}>
        <AttachmentList attachments={attachments} />
        {attachments.length === 0 && (
          <AppText color="textSecondary">{t('expenses.noBill')}</AppText>
        )}
      </Section>
    </>
  );
};
