import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney, isGreater, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';

const CREDIT_NOTE_KINDS = ['credit_note', 'refund'];

function getDestination({kind, receiptId, documentId}) {
  if (receiptId) {
    return ['Receipt', {id: receiptId}];
  }
  const screenName = CREDIT_NOTE_KINDS.includes(kind)
    ? 'CreditNote'
    : 'Invoice';
  return [screenName, {id: documentId}];
}

export const StatementRow = memo(({entry, currency}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, number, invoiceNumbers} = entry;
  const invoicesText =
    invoiceNumbers.length > 1
      ? t('receivables.invoiceCount', {count: invoiceNumbers.length})
      : invoiceNumbers[0];
  const name = t(
    `statements.kinds.${kind === 'payment' && number ? 'advance' : kind}`,
  );
  const titleParts = [
    entry.isReversal ? t('statements.reversal', {name}) : name,
    number ?? invoicesText,
  ];

  return (
    <ListRow
      title={_.compact(titleParts).join('\n')}
      subtitle={formatDate(entry.date)}
      amount={entry.amount}
      currency={currency}
      valueTone={isGreater(ZERO, entry.amount) ? 'success' : undefined}
      caption={formatMoney(entry.balance, currency)}
      onPress={() => navigation.push(...getDestination(entry))}
    />
  );
});
