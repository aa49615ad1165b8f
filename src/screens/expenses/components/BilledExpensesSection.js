import {selectMailedBills} from '@kaambahi/domain/expenses/bills';
import _ from 'lodash';
import {Notice, RequestState, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useExpenseList} from '~hooks/expenses/useExpenses';
import {ExpenseRow} from './ExpenseRow';

const BilledExpenses = ({invoiceId}) => {
  const {t} = useTranslation();
  const {records, request} = useExpenseList({invoiceId}, {loadsAllPages: true});
  const {omitted} = selectMailedBills(records);

  return (
    <>
      <Section isList title={t('expenses.title')}>
        {!request.hasData && <RequestState request={request} />}
        {records.map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </Section>
      {omitted.length > 0 && (
        <Notice
          tone="warning"
          message={t('expenses.omittedBills', {
            names: _.map(omitted, 'name').join(', '),
          })}
        />
      )}
    </>
  );
};

/** The expenses that the invoice holds, if any. Their bills go with its mail. */
export const BilledExpensesSection = ({invoice: {id, status, lines}}) =>
  status !== 'cancelled' &&
  _.some(lines, 'expenseId') && <BilledExpenses invoiceId={id} />;
